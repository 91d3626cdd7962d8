export const alerts = {
  title: "Alerts",
  unreadCount_one: "{{count}} unread",
  unreadCount_other: "{{count}} unread",
  subtitle: "Newest first",
  unread: "Unread",
  markAllRead: "Mark all as read",
  emptyTitle: "No alerts yet",
  emptyMessage: "Arrivals, approvals and expiring paperwork appear here as they happen.",
};
