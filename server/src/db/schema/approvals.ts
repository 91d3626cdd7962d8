import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  pgView,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { documents } from "./documents.js";
import { documentTypeEnum } from "./documentTypes.js";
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

/** The most urgent expiry threshold of which a user has been warned, per document. */
export const sentExpiryWarnings = pgTable(
  "sent_expiry_warnings",
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    thresholdDays: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.userId] })],
);

export const REVIEW_ITEM_KINDS = ["document", "vendor", "employee"] as const;

/**
 * Every record that awaits a facility's decision, except those of disabled or withdrawn employees.
 * `id` is the document, vendor or employee ID.
 */
export const reviewItems = pgView("review_items", {
  id: uuid("id").notNull(),
  kind: text("kind", { enum: REVIEW_ITEM_KINDS }).notNull(),
  facilityId: uuid("facility_id").notNull(),
  vendorId: uuid("vendor_id").notNull(),
  employeeId: uuid("employee_id"),
  /** The employee's account. */
  userId: uuid("user_id"),
  documentType: documentTypeEnum("document_type"),
  submittedAt: timestamp("submitted_at", INSTANT).notNull(),
  /** Orders documents before vendors before employees, and each kind from oldest to newest. */
  sortKey: bigint("sort_key", { mode: "number" }).notNull(),
}).as(sql`
  select id, kind, facility_id, vendor_id, employee_id, user_id, document_type, submitted_at,
    (kind_rank * 1e14 + extract(epoch from submitted_at) * 1000)::bigint as sort_key
  from (
    select 1 as kind_rank, 'document' as kind, documents.id, review.facility_id, documents.vendor_id,
      employees.id as employee_id, user_id, type as document_type, review.updated_at as submitted_at
    from document_reviews as review
    join documents on documents.id = document_id
    left join employees on employees.id = owner_id
    left join facility_employees as submission
      on submission.facility_id = review.facility_id and employee_id = owner_id
    where review.status = 'submitted'
      and (owner_type = 'vendor' or (employee_id is not null and disabled_at is null))
    union all
    select 2, 'vendor', vendor_id, facility_id, vendor_id, null, null, null, updated_at
    from facility_vendors
    where status = 'pending'
    union all
    select 3, 'employee', id, facility_id, vendor_id, id, user_id, null, updated_at
    from facility_employees
    join employees on id = employee_id
    where status = 'pending' and disabled_at is null
  ) as pending_records
`);

export type FacilityVendorStatus = (typeof facilityVendorStatusEnum.enumValues)[number];
export type FacilityEmployeeStatus = (typeof facilityEmployeeStatusEnum.enumValues)[number];
export type DocumentReviewStatus = (typeof documentReviewStatusEnum.enumValues)[number];
export type FacilityVendorRow = typeof facilityVendors.$inferSelect;
export type FacilityEmployeeRow = typeof facilityEmployees.$inferSelect;
export type DocumentReviewRow = typeof documentReviews.$inferSelect;
