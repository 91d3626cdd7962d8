import type { UnitOfWork } from "../../db/unitOfWork.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";
import { getVisitRooms } from "../visits/changeVisit.js";
import type { AccessOverride } from "./schemas.js";

export async function recordOverrideChange(
  unitOfWork: UnitOfWork,
  actor: AdminActor,
  override: AccessOverride,
  event: Pick<AuditEventInput, "action" | "details">,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...event,
    facilityId: override.facilityId,
    locationId: override.locationId,
    subjectId: override.id,
    subjectName: override.employeeName,
  });
  unitOfWork.emitAfterCommit({
    entityType: "access_override",
    entityId: override.id,
    rooms: getVisitRooms(override),
  });
}
