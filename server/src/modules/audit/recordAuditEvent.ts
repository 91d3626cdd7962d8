import { sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { type AuditAction, type AuditDetails, auditEvents } from "../../db/schema/auditEvents.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";

export interface AuditEventInput {
  action: AuditAction;
  /** The facility whose admins may read the event; null for a change inside a vendor or account. */
  facilityId: string | null;
  locationId?: string;
  subjectId: string;
  /** The subject's name at the time of the change. For a visit or document, its owner's name. */
  subjectName: string;
  details?: AuditDetails;
}

const insertAuditEvent = definePreparedQuery("insert_audit_event", (executor) =>
  executor.insert(auditEvents).values({
    facilityId: sql.placeholder("facilityId"),
    locationId: sql.placeholder("locationId"),
    actorUserId: sql.placeholder("actorUserId"),
    actorName: sql.placeholder("actorName"),
    action: sql.placeholder("action"),
    subjectId: sql.placeholder("subjectId"),
    subjectName: sql.placeholder("subjectName"),
    details: sql.placeholder("details"),
    createdAt: sql.placeholder("createdAt"),
  }),
);

/** `actor` is null for a change made by a job. */
export async function recordAuditEvent(
  { transaction, currentTime }: UnitOfWork,
  actor: UserActor | null,
  { locationId, details = {}, ...event }: AuditEventInput,
): Promise<void> {
  await insertAuditEvent(transaction, {
    ...event,
    locationId,
    details,
    actorUserId: actor?.userId,
    actorName: actor && getDisplayName(actor),
    createdAt: currentTime,
  });
}
