export const expiry = {};

export const expiryNotifications = {};
