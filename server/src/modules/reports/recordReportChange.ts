import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getFacilityAdminRoom } from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";

export async function recordReportChange(
  unitOfWork: UnitOfWork,
  actor: AdminActor,
  change: Omit<AuditEventInput, "facilityId">,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, { ...change, facilityId: actor.facilityId });
  emitReportChange(unitOfWork, actor.facilityId, change.subjectId);
}

export function emitReportChange(
  unitOfWork: UnitOfWork,
  facilityId: string,
  reportId: string,
): void {
  unitOfWork.emitAfterCommit({
    entityType: "report",
    entityId: reportId,
    rooms: [getFacilityAdminRoom(facilityId)],
  });
}
