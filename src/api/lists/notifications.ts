import type { Notification } from "../generated";
import { usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useNotificationList(): ListResult<Notification> {
  return usePagedList({ url: "/notifications", entityTypes: ["notification"] });
}
