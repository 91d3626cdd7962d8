import type { Catalog } from "../en/index.js";
import { auth } from "./auth.js";
import { visitNotifications } from "./visits.js";

export const spanishCatalog: Catalog = {
  auth,
  notifications: {
    ...visitNotifications,
  },
};
