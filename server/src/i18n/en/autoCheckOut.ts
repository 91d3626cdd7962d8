export const autoCheckOutNotifications = {};
