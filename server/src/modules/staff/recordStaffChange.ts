import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getFacilityAdminRoom, getVendorAdminRoom } from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";
import type { Organization } from "./organization.js";

/** Audits a change to a staff member or an invitation, and emits it to the organization's admins. */
export async function recordStaffChange(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  { kind, id }: Organization,
  change: Omit<AuditEventInput, "facilityId">,
): Promise<void> {
  const isFacility = kind === "facility";
  await recordAuditEvent(unitOfWork, actor, { ...change, facilityId: isFacility ? id : null });
  unitOfWork.emitAfterCommit({
    entityType: "staff",
    entityId: change.subjectId,
    rooms: [isFacility ? getFacilityAdminRoom(id) : getVendorAdminRoom(id)],
  });
}
