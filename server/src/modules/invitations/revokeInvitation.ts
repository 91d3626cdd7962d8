import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { getManagedOrganization, type OrganizationAdmin } from "../staff/organization.js";
import { closeInvitation } from "./closeInvitation.js";
import { getSentInvitation } from "./queries.js";

export async function revokeInvitation(
  context: RequestContext<OrganizationAdmin>,
  invitationId: string,
): Promise<void> {
  const { actor } = context;
  const organization = getManagedOrganization(actor);

  await runInTransaction(context, async (unitOfWork) => {
    const invitation = await getSentInvitation(unitOfWork.transaction, organization, invitationId);
    await closeInvitation(unitOfWork, actor, invitation, "invitation.revoke");
  });
}
