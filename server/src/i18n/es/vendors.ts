import type * as english from "../en/vendors.js";

export const vendorNotifications: typeof english.vendorNotifications = {};
