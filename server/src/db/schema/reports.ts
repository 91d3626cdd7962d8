import { date, index, jsonb, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { facilities, facilityUsers } from "./facilities.js";

export const reportPeriodEnum = pgEnum("report_period", [
  "realtime",
  "weekly",
  "monthly",
  "custom",
]);

export const REPORT_COLUMN_KEYS = [
  "employee",
  "vendor",
  "group",
  "location",
  "outcome",
  "checkedIn",
  "checkedOut",
  "hours",
  "decidedBy",
  "reason",
  "dock",
  "elevator",
] as const;

export const REPORT_OUTCOMES = [
  "granted",
  "auto_checked_out",
  "denied",
  "alarm",
  "cancelled",
] as const;

/** An empty array matches every visit. */
export interface ReportFilters {
  vendorIds: string[];
  locationIds: string[];
  outcomes: ReportOutcome[];
}

export const savedReports = pgTable(
  "saved_reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    /** The admin whose location limit applies to every output of the report. */
    ownerId: uuid().references(() => facilityUsers.id, { onDelete: "set null" }),
    /** The location limit that applies once `ownerId` is null. */
    lastOwnerLocationIds: uuid().array().notNull(),
    name: text().notNull(),
    period: reportPeriodEnum().notNull(),
    /** Null, like `toDate`, unless `period` is `custom`. */
    fromDate: date(),
    toDate: date(),
    filters: jsonb().$type<ReportFilters>().notNull(),
    columns: text({ enum: REPORT_COLUMN_KEYS }).array().notNull(),
    recipients: text().array().notNull(),
    /** A date instead of an instant, so that the delivery follows a change of the facility's zone. */
    nextRunDate: date(),
    lastDeliveredAt: timestamp(INSTANT),
    lastFailedAt: timestamp(INSTANT),
    /** The addresses whose latest delivery attempt failed. */
    failedRecipients: text().array().notNull().default([]),
  },
  (table) => [index().on(table.facilityId, table.name, table.id), index().on(table.ownerId)],
);

export type ReportPeriod = (typeof reportPeriodEnum.enumValues)[number];
export type ReportColumnKey = (typeof REPORT_COLUMN_KEYS)[number];
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];
export type SavedReportRow = typeof savedReports.$inferSelect;
