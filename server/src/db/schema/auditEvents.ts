import { type SQL, sql } from "drizzle-orm";
import {
  bigint,
  index,
  jsonb,
  type PgColumn,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { foldCaseAndAccents } from "../foldCaseAndAccents.js";
import { buildEmailNameIndex, INSTANT } from "./columns.js";
import type { DocumentType } from "./documentTypes.js";
import type { Role } from "./memberships.js";
import type { VisitRow } from "./visits.js";

export const AUDIT_ACTIONS = [
  "account.update",
  "account.delete",
  "facility.create",
  "facility.update",
  "facility.regenerate_invite_code",
  "location.create",
  "location.update",
  "location.regenerate_qr_token",
  "resource.create",
  "resource.update",
  "invitation.create",
  "invitation.accept",
  "invitation.decline",
  "invitation.revoke",
  "staff.update",
  "staff.remove",
  "vendor.create",
  "vendor.update",
  "vendor.regenerate_invite_code",
  "vendor.join",
  "vendor.approve",
  "vendor.deny",
  "vendor.suspend",
  "vendor.reinstate",
  "vendor.lock",
  "vendor.unlock",
  "group.create",
  "group.update",
  "employee.create",
  "employee.import",
  "employee.join",
  "employee.update",
  "employee.disable",
  "employee.enable",
  "employee.submit",
  "employee.withdraw",
  "employee.approve",
  "employee.reject",
  "employee.update_portrait",
  "employee.delete_portrait",
  "employee.delete_files",
  "document.upload",
  "document.share",
  "document.open",
  "document.approve",
  "document.reject",
  "document.expire",
  "access_window.create",
  "access_window.update",
  "access_window.delete",
  "access_override.create",
  "access_override.revoke",
  "booking.create",
  "booking.update",
  "booking.delete",
  "visit.request",
  "visit.request_by_name",
  "visit.alarm",
  "visit.ask_admin",
  "visit.escalate",
  "visit.grant",
  "visit.deny",
  "visit.cancel",
  "visit.time_out",
  "visit.supersede",
  "visit.flag",
  "visit.enable_auto_check_out",
  "visit.disable_auto_check_out",
  "visit.check_out",
  "visit.auto_check_out",
  "roll_call.start",
  "roll_call.mark_safe",
  "roll_call.unmark_safe",
  "roll_call.end",
  "report.create",
  "report.update",
  "report.delete",
  "report.email",
] as const;

export interface AuditDetails {
  reason?: string | null;
  denyReasonCode?: VisitRow["denyReasonCode"];
  documentType?: DocumentType;
  role?: Role;
  portraitId?: string;
  durationHours?: number;
  recordCount?: number;
  changedFields?: string[];
}

/** Most events belong to visits. A query must use this condition to use the index without them. */
export const IS_NOT_VISIT_EVENT = sql`action not like 'visit.%'`;

export const auditEvents = pgTable(
  "audit_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the events of one transaction, which share `createdAt`. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    /** The facility whose admins may read the event; null when no facility may. */
    facilityId: uuid(),
    locationId: uuid(),
    /** Null, like `actorName`, for a change made by a job. */
    actorUserId: uuid(),
    actorName: text(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    subjectId: uuid().notNull(),
    subjectName: text().notNull(),
    details: jsonb().$type<AuditDetails>().notNull().default({}),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.facilityId, table.createdAt, table.sequenceNumber),
    index().on(table.facilityId, table.action, table.createdAt),
    index("audit_events_without_visits_index")
      .on(table.facilityId, table.createdAt, table.sequenceNumber)
      .where(IS_NOT_VISIT_EVENT),
    index().on(table.subjectId),
    buildEmailNameIndex(table.actorName),
    buildEmailNameIndex(table.subjectName),
    index("audit_events_names_index").using("gin", buildNameVector(table)),
  ],
);

/** The words of an event's names. A search must use this expression to use its index. */
export function buildNameVector({
  actorName,
  subjectName,
}: Record<"actorName" | "subjectName", PgColumn>): SQL {
  const names = sql`coalesce(${actorName}, '') || ' ' || ${subjectName}`;
  return sql`to_tsvector('simple', ${foldCaseAndAccents(names)})`;
}

export type AuditAction = (typeof AUDIT_ACTIONS)[number];
export type AuditEventRow = typeof auditEvents.$inferSelect;
