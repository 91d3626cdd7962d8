import type { AuditAction } from "../../db/schema/auditEvents.js";
import type { InvitationRow } from "../../db/schema/invitations.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getVendorAdminRoom } from "../../gateways/realtime/rooms.js";
import type { UserActor } from "../auth/actor.js";
import { recordStaffChange } from "../staff/recordStaffChange.js";
import { getInvitingOrganization } from "./getInvitingOrganization.js";

export async function recordInvitationChange(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  invitation: InvitationRow,
  action: AuditAction,
): Promise<void> {
  const organization = getInvitingOrganization(invitation);
  await recordStaffChange(unitOfWork, actor, organization, {
    action,
    subjectId: invitation.id,
    subjectName: invitation.email,
    details: { role: invitation.role },
  });

  if (invitation.employeeId) {
    unitOfWork.emitAfterCommit({
      entityType: "employee",
      entityId: invitation.employeeId,
      rooms: [getVendorAdminRoom(organization.id)],
    });
  }
}
