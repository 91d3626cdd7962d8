import { useGetUnreadCountQuery } from "../api/generated";

export function useUnreadCount(): number {
  return useGetUnreadCountQuery().data?.unreadCount ?? 0;
}
