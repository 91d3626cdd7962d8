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
import { buildEmailNameIndex, INSTANT } from "./columns.js";
import type { DocumentType } from "./documentTypes.js";
import type { OwnerType } from "./documents.js";
import { employees, groups } from "./employees.js";
import { facilities } from "./facilities.js";
import { locations } from "./locations.js";
import type { AccessWindowRow } from "./schedule.js";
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
export const visitFlagEnum = pgEnum("visit_flag", [
  "vendor_suspended",
  "vendor_denied",
  "vendor_locked",
  "employee_rejected",
  "employee_withdrawn",
  "employee_disabled",
]);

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
  /** For the three `…_not_approved` codes. */
  approvalStatus?: "not_submitted" | "pending" | "rejected";
  documentType?: DocumentType;
  ownerType?: OwnerType;
  issuedOn?: string | null;
  expiresOn?: string | null;
  /** For `outside_access_window`: the windows in effect on that date. */
  allowedHours?: (Pick<AccessWindowRow, "days" | "startTime" | "endTime"> & {
    fromDate?: string;
  })[];
}

/** A document requirement that is met. */
export interface Credential {
  documentType: DocumentType;
  ownerType: OwnerType;
  expiresOn: string | null;
}

/** The wall-clock hours of the access window or access override that admits a visit. */
export interface MatchedHours {
  startTime: string;
  endTime: string;
  isOverride: boolean;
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
    /** False when the employee was not submitted to the facility at `requestedAt`. */
    isEmployeeKnown: boolean().notNull().default(true),
    /** The group at `requestedAt`; null unless `isEmployeeKnown`. */
    groupId: uuid().references(() => groups.id),
    /** The portrait shown at the desk. Not a foreign key: the visit outlives a deleted portrait. */
    portraitId: uuid(),
    state: visitStateEnum().notNull(),
    failures: jsonb().$type<AccessFailure[]>().notNull().default([]),
    credentials: jsonb().$type<Credential[]>().notNull().default([]),
    matchedHours: jsonb().$type<MatchedHours>(),
    /** Why access was withdrawn after the grant, oldest first. */
    flags: visitFlagEnum().array().notNull().default([]),
    isCheckInByName: boolean().notNull().default(false),
    /** Where the scan was made, relative to the geofence. Coordinates are never stored. */
    proximity: proximityEnum().notNull().default("unknown"),
    requestedAt: timestamp(INSTANT).notNull(),
    /** When the employee's previous visit to this facility was granted. */
    lastVisitAt: timestamp(INSTANT),
    /** When security asked the admins about the alarm. */
    adminAskedAt: timestamp(INSTANT),
    /** When the admins were notified that the request is unanswered. */
    escalatedAt: timestamp(INSTANT),
    decidedAt: timestamp(INSTANT),
    /** The deciding user. Not a foreign key: the visit outlives a deleted account. */
    decidedBy: uuid(),
    decidedByName: text(),
    denyReasonCode: denyReasonCodeEnum(),
    denyReason: text(),
    cancelReason: cancelReasonEnum(),
    /** The visit that replaced this alarm, when `cancelReason` is `superseded`. */
    successorId: uuid(),
    checkOutAt: timestamp(INSTANT),
    isAutoCheckOutEnabled: boolean().notNull().default(false),
    outsideFixCount: integer().notNull().default(0),
    lastFixAt: timestamp(INSTANT),
    /** The instant that assigns the visit to a report period. */
    occurredAt: timestamp(INSTANT)
      .notNull()
      .generatedAlwaysAs(
        sql`coalesce(case when state in ('granted', 'checked_out', 'auto_checked_out') then decided_at end, requested_at)`,
      ),
  },
  (table) => [
    uniqueIndex("visits_one_open_per_employee")
      .on(table.employeeId, table.facilityId)
      .where(sql`${table.state} in ('requested', 'granted')`),
    index("visits_alarm_index")
      .on(table.employeeId)
      .where(sql`${table.state} = 'alarm'`),
    index().on(table.facilityId, table.state, table.requestedAt, table.id),
    index().on(table.facilityId, table.requestedAt, table.id),
    index().on(table.facilityId, table.checkOutAt),
    index().on(table.facilityId, table.occurredAt, table.id),
    index("visits_with_failures_index")
      .on(table.facilityId, table.requestedAt, table.id)
      .where(sql`${table.failures} <> '[]'`),
    index("visits_on_site_index")
      .on(table.facilityId, table.decidedAt, table.id)
      .where(sql`${table.state} = 'granted'`),
    index("visits_requested_index")
      .on(table.requestedAt)
      .where(sql`${table.state} = 'requested'`),
    index().on(table.locationId, table.requestedAt, table.id),
    index().on(table.vendorId, table.requestedAt, table.id),
    index().on(table.employeeId, table.requestedAt, table.id),
    buildEmailNameIndex(table.decidedByName),
  ],
);

export type VisitState = (typeof visitStateEnum.enumValues)[number];
export type VisitRow = typeof visits.$inferSelect;
export type VisitFlag = (typeof visitFlagEnum.enumValues)[number];
export type Proximity = (typeof proximityEnum.enumValues)[number];
