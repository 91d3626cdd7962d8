export const rollCallNotifications = {};
