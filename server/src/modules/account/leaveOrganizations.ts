import type { UnitOfWork } from "../../db/unitOfWork.js";
import { ConflictError } from "../../errors.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";
import { revokeReportAccess } from "../reports/revokeReportAccess.js";
import { getOrganizationKind, lockOrganization } from "../staff/organization.js";
import { hasOtherUnlimitedAdmin } from "../staff/queries.js";
import { recordStaffChange } from "../staff/recordStaffChange.js";
import { closeOrganization } from "./closeOrganization.js";
import { hasOtherMembers } from "./deletionQueries.js";
import { selectStaffMemberships } from "./queries.js";
import type { Membership } from "./schemas.js";

/** Prepares the deletion of the user's staff memberships. A last admin must hand over first. */
export async function leaveOrganizations(unitOfWork: UnitOfWork, actor: UserActor): Promise<void> {
  const memberships = await selectStaffMemberships(unitOfWork.transaction, actor.userId);
  // A fixed lock order prevents a deadlock between two users who share several organizations.
  memberships.sort((first, second) => first.organizationId.localeCompare(second.organizationId));

  for (const membership of memberships) await leaveOrganization(unitOfWork, actor, membership);
}

async function leaveOrganization(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  { id: membershipId, role, organizationId, organizationName }: Membership,
): Promise<void> {
  const { transaction } = unitOfWork;
  const organization = { kind: getOrganizationKind(role), id: organizationId };
  await lockOrganization(transaction, organization);

  const isLastAdmin = !(await hasOtherUnlimitedAdmin(transaction, organization, membershipId));
  if (isLastAdmin && (await hasOtherMembers(transaction, organizationId, actor.userId))) {
    throw new ConflictError(
      "handover_required",
      `Membership ${membershipId} is the last admin of an organization with other members`,
      { organizationName },
    );
  }
  if (isLastAdmin) await closeOrganization(unitOfWork, actor, organization);

  await revokeReportAccess(unitOfWork, organization, { membershipId, email: actor.email });
  await recordStaffChange(unitOfWork, actor, organization, {
    action: "staff.remove",
    subjectId: membershipId,
    subjectName: getDisplayName(actor),
    details: { role },
  });
}
