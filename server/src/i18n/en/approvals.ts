export const approvalNotifications = {};
