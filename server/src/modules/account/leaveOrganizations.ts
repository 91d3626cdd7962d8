import type { UnitOfWork } from "../../db/unitOfWork.js";
import { ConflictError } from "../../errors.js";
import { generateInviteCode } from "../../utils/secrets.js";
import { getDisplayName, type UserActor } from "../auth/actor.js";
import { updateFacilityRow } from "../facilities/queries.js";
import { deleteSentInvitations } from "../invitations/queries.js";
import { cancelReportSchedules } from "../reports/recipientQueries.js";
import { revokeReportAccess } from "../reports/revokeReportAccess.js";
import { getOrganizationKind, lockOrganization, type Organization } from "../staff/organization.js";
import { hasOtherUnlimitedAdmin } from "../staff/queries.js";
import { recordStaffChange } from "../staff/recordStaffChange.js";
import { updateVendorRow } from "../vendors/profileQueries.js";
import { hasOtherMembers } from "./deletionQueries.js";
import { emitInviteeAccountChanges } from "./emitAccountChange.js";
import { selectMemberships } from "./queries.js";
import type { Membership } from "./schemas.js";

/** Prepares the deletion of the user's staff memberships. A last admin must hand over first. */
export async function leaveOrganizations(unitOfWork: UnitOfWork, actor: UserActor): Promise<void> {
  const memberships = await selectMemberships(unitOfWork.transaction, actor.userId);
  // A fixed lock order prevents a deadlock between two users who share several organizations.
  const staffMemberships = memberships
    .filter(({ role }) => role !== "employee")
    .sort((first, second) => first.organizationId.localeCompare(second.organizationId));

  for (const membership of staffMemberships) await leaveOrganization(unitOfWork, actor, membership);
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
  if (isLastAdmin) await closeOrganization(unitOfWork, organization);

  await revokeReportAccess(unitOfWork, organization, { membershipId, email: actor.email });
  await recordStaffChange(unitOfWork, actor, organization, {
    action: "staff.remove",
    subjectId: membershipId,
    subjectName: getDisplayName(actor),
    details: { role },
  });
}

/** Invalidates the invitations and the invite code, so nobody joins an organization without admins. */
async function closeOrganization(
  unitOfWork: UnitOfWork,
  organization: Organization,
): Promise<void> {
  const { transaction } = unitOfWork;
  const updateRow = organization.kind === "facility" ? updateFacilityRow : updateVendorRow;
  await updateRow(transaction, organization.id, { inviteCode: generateInviteCode() });
  // No admin would remain to stop the emails.
  if (organization.kind === "facility") await cancelReportSchedules(transaction, organization.id);

  const invitations = await deleteSentInvitations(transaction, organization);
  await emitInviteeAccountChanges(unitOfWork, invitations);
}
