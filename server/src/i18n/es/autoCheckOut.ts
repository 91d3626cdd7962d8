import type * as english from "../en/autoCheckOut.js";

export const autoCheckOutNotifications: typeof english.autoCheckOutNotifications = {};
