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

/** `actor` is null for a change made by a job. */
export async function recordAuditEvent(
  { transaction, currentTime }: UnitOfWork,
  actor: UserActor | null,
  event: AuditEventInput,
): Promise<void> {
  await transaction.insert(auditEvents).values({
    ...event,
    actorUserId: actor?.userId,
    actorName: actor && getDisplayName(actor),
    createdAt: currentTime,
  });
}
