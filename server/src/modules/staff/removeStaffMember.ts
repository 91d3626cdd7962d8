import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { getMembershipRoom } from "../../gateways/realtime/rooms.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import { getDisplayName } from "../auth/actor.js";
import { revokeReportAccess } from "../reports/revokeReportAccess.js";
import { assertOtherAdminRemains } from "./assertions.js";
import { deleteMemberNotifications } from "./notificationQueries.js";
import {
  getManagedOrganization,
  lockOrganization,
  type OrganizationAdmin,
} from "./organization.js";
import { deleteStaffMemberRow, getStaffMemberRow } from "./queries.js";
import { recordStaffChange } from "./recordStaffChange.js";

export async function removeStaffMember(
  context: RequestContext<OrganizationAdmin>,
  membershipId: string,
): Promise<void> {
  const { actor, realtimeGateway } = context;
  const organization = getManagedOrganization(actor);

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    await lockOrganization(transaction, organization);
    const member = await getStaffMemberRow(transaction, organization, membershipId);
    await assertOtherAdminRemains(transaction, organization, membershipId);

    await revokeReportAccess(unitOfWork, organization, { membershipId, email: member.email });
    await deleteMemberNotifications(transaction, member);
    await deleteStaffMemberRow(transaction, organization, membershipId);
    await recordStaffChange(unitOfWork, actor, organization, {
      action: "staff.remove",
      subjectId: membershipId,
      subjectName: getDisplayName(member),
      details: { role: member.role },
    });
    emitAccountChange(unitOfWork, member.userId);
  });

  realtimeGateway.disconnectRoom(getMembershipRoom(membershipId));
}
