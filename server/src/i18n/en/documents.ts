export const documentNotifications = {};
