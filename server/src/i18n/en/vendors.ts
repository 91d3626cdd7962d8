export const vendorNotifications = {};
