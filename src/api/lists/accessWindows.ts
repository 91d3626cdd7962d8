import type { AccessWindow, ListAccessWindowsApiArg } from "../generated";
import { usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

export function useAccessWindowList(
  params: Pick<ListAccessWindowsApiArg, "vendorId">,
): ListResult<AccessWindow> {
  return usePagedList({
    url: "/access-windows",
    params,
    entityTypes: ["access_window", "location", "facility", "vendor", "employee", "group"],
  });
}
