import { auth } from "./auth.js";
import { visitNotifications } from "./visits.js";

export const englishCatalog = {
  auth,
  /** Each key is a notification `kind`. Its parameters are stored, so they change by migration only. */
  notifications: {
    ...visitNotifications,
  },
};

export type Catalog = typeof englishCatalog;
