import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import type { DocumentType } from "./documentTypes.js";
import type { OwnerType } from "./documents.js";
import { employees } from "./employees.js";
import { facilities } from "./facilities.js";
import { locations } from "./locations.js";
import { vendors } from "./vendors.js";

export const visitStateEnum = pgEnum("visit_state", [
  "requested",
  "granted",
  "denied",
  "alarm",
  "cancelled",
  "checked_out",
  "auto_checked_out",
]);
export const denyReasonCodeEnum = pgEnum("deny_reason_code", [
  "photo_mismatch",
  "not_at_desk",
  "not_expected",
]);
export const cancelReasonEnum = pgEnum("cancel_reason", ["employee", "timeout", "superseded"]);
export const proximityEnum = pgEnum("proximity", ["inside", "outside", "unknown"]);

export const FAILURE_CODES = [
  "vendor_not_approved",
  "vendor_suspended",
  "vendor_locked",
  "employee_not_approved",
  "employee_disabled",
  "document_missing",
  "document_not_approved",
  "document_not_yet_valid",
  "document_expired",
  "outside_access_window",
] as const;

export interface AccessFailure {
  code: (typeof FAILURE_CODES)[number];
  documentType?: DocumentType;
  ownerType?: OwnerType;
}

export const visits = pgTable(
  "visits",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    /** The portrait shown at the desk. Not a foreign key: the visit outlives a deleted portrait. */
    portraitId: uuid(),
    state: visitStateEnum().notNull(),
    failures: jsonb().$type<AccessFailure[]>().notNull().default([]),
    /** Where the scan was made, relative to the geofence. Coordinates are never stored. */
    proximity: proximityEnum().notNull().default("unknown"),
    requestedAt: timestamp(INSTANT).notNull(),
    /** When the admins were notified that the request is unanswered. */
    escalatedAt: timestamp(INSTANT),
    decidedAt: timestamp(INSTANT),
    /** The deciding user. Not a foreign key: the visit outlives a deleted account. */
    decidedBy: uuid(),
    decidedByName: text(),
    denyReasonCode: denyReasonCodeEnum(),
    denyReason: text(),
    cancelReason: cancelReasonEnum(),
    checkOutAt: timestamp(INSTANT),
    isAutoCheckOutEnabled: boolean().notNull().default(false),
    outsideFixCount: integer().notNull().default(0),
    lastFixAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex("visits_one_open_per_employee")
      .on(table.employeeId, table.facilityId)
      .where(sql`${table.state} in ('requested', 'granted')`),
    index().on(table.facilityId, table.state, table.requestedAt, table.id),
    index().on(table.facilityId, table.requestedAt, table.id),
    index().on(table.vendorId, table.requestedAt, table.id),
    index().on(table.employeeId, table.requestedAt, table.id),
  ],
);

export type VisitState = (typeof visitStateEnum.enumValues)[number];
export type VisitRow = typeof visits.$inferSelect;
