import type * as english from "../en/expiry.js";

export const expiry: typeof english.expiry = {};

export const expiryNotifications: typeof english.expiryNotifications = {};
