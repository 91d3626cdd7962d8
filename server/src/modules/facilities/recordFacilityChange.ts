import type { FacilityRow } from "../../db/schema/facilities.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getFacilityStaffRoom } from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";

/** Audits a change to the facility and emits it to its staff. */
export async function recordFacilityChange(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  facility: FacilityRow,
  change: Pick<AuditEventInput, "action" | "details">,
): Promise<void> {
  await recordAuditEvent(unitOfWork, actor, {
    ...change,
    facilityId: facility.id,
    subjectId: facility.id,
    subjectName: facility.name,
  });
  unitOfWork.emitAfterCommit({
    entityType: "facility",
    entityId: facility.id,
    rooms: [getFacilityStaffRoom(facility.id)],
  });
}
