import type { Catalog } from "../en/index.js";
import { approvalNotifications } from "./approvals.js";
import { audit } from "./audit.js";
import { auth } from "./auth.js";
import { autoCheckOutNotifications } from "./autoCheckOut.js";
import { documentTypes } from "./documentTypes.js";
import { documentNotifications } from "./documents.js";
import { employeeNotifications, employees } from "./employees.js";
import { expiry, expiryNotifications } from "./expiry.js";
import { invitations } from "./invitations.js";
import { reports } from "./reports.js";
import { rollCallNotifications } from "./rollCalls.js";
import { vendorNotifications } from "./vendors.js";
import { visitNotifications } from "./visits.js";

export const spanishCatalog: Catalog = {
  audit,
  auth,
  documentTypes,
  employees,
  expiry,
  invitations,
  reports,
  notifications: {
    ...approvalNotifications,
    ...autoCheckOutNotifications,
    ...documentNotifications,
    ...employeeNotifications,
    ...expiryNotifications,
    ...rollCallNotifications,
    ...vendorNotifications,
    ...visitNotifications,
  },
};
