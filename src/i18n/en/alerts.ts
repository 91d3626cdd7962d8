export const alerts = {
  title: "Alerts",
  unreadCount: "{{countText}} unread",
  subtitle: "Newest first",
  unread: "Unread",
  markAllRead: "Mark all as read",
  emptyTitle: "No alerts yet",
  emptyMessage: "Arrivals, approvals and expiring paperwork appear here as they happen.",
};
