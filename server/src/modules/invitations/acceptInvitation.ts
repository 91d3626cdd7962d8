import type { InvitationRow } from "../../db/schema/invitations.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import { getMembership } from "../account/queries.js";
import type { Membership } from "../account/schemas.js";
import type { UserActor } from "../auth/actor.js";
import { lockEmployeeByEmail } from "../employees/enrollmentQueries.js";
import { assertNotStaffMember } from "../staff/assertions.js";
import { lockOrganization } from "../staff/organization.js";
import { insertFacilityUser, insertVendorUser } from "../staff/queries.js";
import { linkEmployeeAccount } from "../vendors/linkEmployeeAccount.js";
import { closeInvitation } from "./closeInvitation.js";
import { getInvitingOrganization } from "./getInvitingOrganization.js";
import { getReceivedInvitation } from "./queries.js";

export function acceptInvitation(
  context: RequestContext<UserActor>,
  invitationId: string,
): Promise<Membership> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const invitation = await getReceivedInvitation(
      transaction,
      actor.email,
      invitationId,
      currentTime,
    );
    const { id: membershipId } = await createMembership(unitOfWork, actor, invitation);
    await closeInvitation(unitOfWork, actor, invitation, "invitation.accept");
    return getMembership(transaction, actor.userId, membershipId);
  });
}

async function createMembership(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  invitation: InvitationRow,
): Promise<{ id: string }> {
  const { transaction } = unitOfWork;
  const { userId, email } = actor;
  const { role, locationIds } = invitation;
  const organization = getInvitingOrganization(invitation);
  await lockOrganization(transaction, organization);

  if (role === "employee") {
    const employee = await lockEmployeeByEmail(transaction, organization.id, email);
    if (!employee) throw new NotFoundError("Invitation", invitation.id, "invitation_not_found");
    await linkEmployeeAccount(unitOfWork, actor, employee);
    return employee;
  }

  await assertNotStaffMember(transaction, organization, email);
  return role === "vendor_admin"
    ? insertVendorUser(transaction, { vendorId: organization.id, userId })
    : insertFacilityUser(transaction, { facilityId: organization.id, userId, role, locationIds });
}
