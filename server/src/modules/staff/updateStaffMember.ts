import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { getMembershipRoom } from "../../gateways/realtime/rooms.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import { type AdminActor, getDisplayName } from "../auth/actor.js";
import { revokeReportAccess } from "../reports/revokeReportAccess.js";
import { assertOtherAdminRemains, assertOwnLocations } from "./assertions.js";
import { deleteInaccessibleNotifications } from "./notificationQueries.js";
import { getManagedOrganization, lockOrganization } from "./organization.js";
import { getStaffMemberRow, updateFacilityUser } from "./queries.js";
import { recordStaffChange } from "./recordStaffChange.js";
import type { StaffChanges, StaffMember } from "./schemas.js";

export async function updateStaffMember(
  context: RequestContext<AdminActor>,
  membershipId: string,
  changes: StaffChanges,
): Promise<StaffMember> {
  const { actor, realtimeGateway } = context;
  const organization = getManagedOrganization(actor);

  const updatedMember = await runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    await lockOrganization(transaction, organization);
    const currentMember = await getStaffMemberRow(transaction, organization, membershipId);
    const changedFields = listChangedFields(currentMember, changes);
    if (changedFields.length === 0) return currentMember;

    const member = { ...currentMember, ...changes };
    await assertOwnLocations(transaction, organization, member.locationIds);
    if (member.role !== "admin" || member.locationIds.length > 0) {
      await assertOtherAdminRemains(transaction, organization, membershipId);
    }

    if (currentMember.role === "admin" && member.role !== "admin") {
      await revokeReportAccess(unitOfWork, organization, { membershipId, email: member.email });
    }
    await updateFacilityUser(transaction, membershipId, changes);
    await deleteInaccessibleNotifications(transaction, member);
    await recordStaffChange(unitOfWork, actor, organization, {
      action: "staff.update",
      subjectId: membershipId,
      subjectName: getDisplayName(member),
      details: { role: member.role, changedFields },
    });
    emitAccountChange(unitOfWork, member.userId);
    return member;
  });

  // A socket's rooms are assigned when it connects, from the role and locationIds of that time.
  realtimeGateway.disconnectRoom(getMembershipRoom(membershipId));
  return updatedMember;
}
