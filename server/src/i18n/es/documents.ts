import type * as english from "../en/documents.js";

export const documentNotifications: typeof english.documentNotifications = {};
