import type * as english from "../en/rollCalls.js";

export const rollCallNotifications: typeof english.rollCallNotifications = {};
