import { getSingleRow } from "../../db/getSingleRow.js";
import type { InvitationRow } from "../../db/schema/invitations.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError, ForbiddenError, InvalidFieldError } from "../../errors.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { lockEmployeeByEmail } from "../employees/enrollmentQueries.js";
import { assertNotStaffMember, assertOwnLocations } from "../staff/assertions.js";
import {
  getManagedOrganization,
  getOrganizationKind,
  lockOrganization,
  type Organization,
  type OrganizationAdmin,
} from "../staff/organization.js";
import { inviteEmployees } from "./employeeInvitations.js";
import { deleteStaffInvitation } from "./queries.js";
import { recordInvitationChange } from "./recordInvitationChange.js";
import type { Invitation, NewInvitation } from "./schemas.js";
import { sendInvitations } from "./sendInvitations.js";

/** Inviting an address again replaces its earlier invitation. */
export async function createInvitation(
  context: RequestContext<OrganizationAdmin>,
  input: NewInvitation,
): Promise<Invitation> {
  const { actor } = context;
  const organization = getManagedOrganization(actor);

  return runInTransaction(context, async (unitOfWork) => {
    await lockOrganization(unitOfWork.transaction, organization);
    await assertOwnLocations(unitOfWork.transaction, organization, input.locationIds);
    if (getOrganizationKind(input.role) !== organization.kind) {
      throw new ForbiddenError("forbidden", `Role ${actor.role} cannot invite role ${input.role}`);
    }

    const invitation =
      actor.role === "vendor_admin" && input.role === "employee"
        ? await inviteEnrolledEmployee(unitOfWork, actor, input.email)
        : await inviteStaffMember(unitOfWork, actor, organization, input);
    await recordInvitationChange(unitOfWork, actor, invitation, "invitation.create");
    return invitation;
  });
}

async function inviteStaffMember(
  unitOfWork: UnitOfWork,
  actor: OrganizationAdmin,
  organization: Organization,
  input: NewInvitation,
): Promise<InvitationRow> {
  await assertNotStaffMember(unitOfWork.transaction, organization, input.email);
  await deleteStaffInvitation(unitOfWork.transaction, organization, input.email);
  return getSingleRow(await sendInvitations(unitOfWork, actor, organization, [input]));
}

async function inviteEnrolledEmployee(
  unitOfWork: UnitOfWork,
  actor: VendorAdminActor,
  email: string,
): Promise<InvitationRow> {
  const employee = await lockEmployeeByEmail(unitOfWork.transaction, actor.vendorId, email);
  if (!employee) throw new InvalidFieldError("email", "must belong to an enrolled employee");
  if (employee.userId) {
    throw new ConflictError("already_member", `Employee ${employee.id} already has an account`);
  }
  return getSingleRow(await inviteEmployees(unitOfWork, actor, [employee]));
}
