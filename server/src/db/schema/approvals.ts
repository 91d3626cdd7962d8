import { type SQL, sql } from "drizzle-orm";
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

/** In queue order. */
export const REVIEW_ITEM_KINDS = ["document", "vendor", "employee"] as const;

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
    index("facility_vendors_queue_index")
      .on(table.facilityId, buildQueueKey("vendor"), table.vendorId)
      .where(sql`status = 'pending'`),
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
    index("facility_employees_unapproved_index")
      .on(table.employeeId, table.facilityId, table.status)
      .where(sql`${table.status} <> 'approved'`),
    index().on(table.facilityId, table.status),
    index("facility_employees_queue_index")
      .on(table.facilityId, buildQueueKey("employee"), table.employeeId)
      .where(sql`status = 'pending'`),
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
    index().on(table.reviewerId),
    index().on(table.facilityId, table.status),
    index("document_reviews_queue_index")
      .on(table.facilityId, buildQueueKey("document"), table.documentId)
      .where(sql`status = 'submitted'`),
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
  (table) => [primaryKey({ columns: [table.documentId, table.userId] }), index().on(table.userId)],
);

/**
 * Every record that awaits a facility's decision, except those of disabled or withdrawn employees.
 * `id` is the document, vendor or employee ID. The branches of the union have no join or filter, so
 * that PostgreSQL can merge their queue indexes and read only the requested page.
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
  select item.id, kind, item.facility_id,
    coalesce(documents.vendor_id, employees.vendor_id, item.id) as vendor_id,
    employees.id as employee_id, user_id, type as document_type, submitted_at, sort_key
  from (
    select 'document', document_id, facility_id, status = 'submitted', updated_at, ${buildQueueKey("document")}
    from document_reviews
    union all
    select 'vendor', vendor_id, facility_id, status = 'pending', updated_at, ${buildQueueKey("vendor")}
    from facility_vendors
    union all
    select 'employee', employee_id, facility_id, status = 'pending', updated_at, ${buildQueueKey("employee")}
    from facility_employees
  ) as item (kind, id, facility_id, is_pending, submitted_at, sort_key)
  left join documents on kind = 'document' and documents.id = item.id
  left join employees on employees.id = coalesce(owner_id, item.id)
  left join facility_employees as submission
    on submission.facility_id = item.facility_id and submission.employee_id = employees.id
  where is_pending and disabled_at is null
    and (employees.id is null or submission.employee_id is not null)
`);

function buildQueueKey(kind: (typeof REVIEW_ITEM_KINDS)[number]): SQL {
  const kindRank = sql.raw(String(REVIEW_ITEM_KINDS.indexOf(kind)));
  // An index needs an immutable expression, which the epoch of an interval is and of an instant is not.
  return sql`((${kindRank} * 1e14 + extract(epoch from updated_at - timestamptz 'epoch') * 1000)::bigint)`;
}

export type FacilityVendorStatus = (typeof facilityVendorStatusEnum.enumValues)[number];
export type FacilityEmployeeStatus = (typeof facilityEmployeeStatusEnum.enumValues)[number];
export type DocumentReviewStatus = (typeof documentReviewStatusEnum.enumValues)[number];
export type FacilityVendorRow = typeof facilityVendors.$inferSelect;
export type FacilityEmployeeRow = typeof facilityEmployees.$inferSelect;
export type DocumentReviewRow = typeof documentReviews.$inferSelect;
