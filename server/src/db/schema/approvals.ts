import { index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { documents } from "./documents.js";
import { employees } from "./employees.js";
import { facilities } from "./facilities.js";
import { users } from "./users.js";
import { vendors } from "./vendors.js";

export const facilityVendorStatusEnum = pgEnum("facility_vendor_status", [
  "pending",
  "approved",
  "denied",
  "suspended",
  "locked",
]);
export const facilityEmployeeStatusEnum = pgEnum("facility_employee_status", [
  "pending",
  "approved",
  "rejected",
]);
export const documentReviewStatusEnum = pgEnum("document_review_status", [
  "submitted",
  "approved",
  "rejected",
  "expired",
]);

export const facilityVendors = pgTable(
  "facility_vendors",
  {
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    status: facilityVendorStatusEnum().notNull().default("pending"),
    reason: text(),
    /** The expired document that causes status `locked`. */
    lapsedDocumentId: uuid().references(() => documents.id, { onDelete: "set null" }),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.facilityId, table.vendorId] }),
    index().on(table.vendorId),
  ],
);

/** Employees submitted to a facility. Withdrawing an employee deletes the row. */
export const facilityEmployees = pgTable(
  "facility_employees",
  {
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    status: facilityEmployeeStatusEnum().notNull().default("pending"),
    reason: text(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.facilityId, table.employeeId] }),
    index().on(table.employeeId),
    index().on(table.facilityId, table.status, table.updatedAt),
  ],
);

/** A facility sees a document only through one of these rows. */
export const documentReviews = pgTable(
  "document_reviews",
  {
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
    status: documentReviewStatusEnum().notNull().default("submitted"),
    reviewerId: uuid().references(() => users.id, { onDelete: "set null" }),
    reason: text(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.facilityId] }),
    index().on(table.facilityId, table.status, table.updatedAt),
  ],
);

export type FacilityVendorStatus = (typeof facilityVendorStatusEnum.enumValues)[number];
export type FacilityEmployeeStatus = (typeof facilityEmployeeStatusEnum.enumValues)[number];
export type DocumentReviewStatus = (typeof documentReviewStatusEnum.enumValues)[number];
export type FacilityVendorRow = typeof facilityVendors.$inferSelect;
export type FacilityEmployeeRow = typeof facilityEmployees.$inferSelect;
export type DocumentReviewRow = typeof documentReviews.$inferSelect;
