import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getFacilityAdminRoom, getVendorAdminRoom } from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";
import type { Organization } from "./organization.js";

/** Audits a change to a staff member or an invitation, and emits it to the organization's admins. */
export async function recordStaffChange(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  organization: Organization,
  change: Omit<AuditEventInput, "facilityId">,
): Promise<void> {
  const facilityId = organization.kind === "facility" ? organization.id : null;
  await recordAuditEvent(unitOfWork, actor, { ...change, facilityId });
  emitStaffChange(unitOfWork, organization, change.subjectId);
}

export function emitStaffChange(
  unitOfWork: UnitOfWork,
  { kind, id }: Organization,
  entityId: string,
): void {
  unitOfWork.emitAfterCommit({
    entityType: "staff",
    entityId,
    rooms: [kind === "facility" ? getFacilityAdminRoom(id) : getVendorAdminRoom(id)],
  });
}
