import type { EmployeeRow } from "../../db/schema/employees.js";
import type { InvitationRow } from "../../db/schema/invitations.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { emitInviteeAccountChanges } from "../account/emitAccountChange.js";
import type { VendorActor } from "../auth/actor.js";
import { deleteEmployeeInvitations } from "./queries.js";
import { sendInvitations } from "./sendInvitations.js";

/**
 * Invites each employee who has an email address and no account, replacing an earlier invitation.
 * The caller audits and emits the change.
 */
export async function inviteEmployees(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  employees: EmployeeRow[],
): Promise<InvitationRow[]> {
  const invitees = employees.flatMap(({ id, email, userId }) =>
    email && !userId ? [{ email, role: "employee" as const, employeeId: id }] : [],
  );
  if (invitees.length === 0) return [];

  const employeeIds = invitees.map(({ employeeId }) => employeeId);
  await deleteEmployeeInvitations(unitOfWork.transaction, employeeIds);
  return sendInvitations(unitOfWork, actor, { kind: "vendor", id: actor.vendorId }, invitees);
}

/** The caller audits and emits the change. */
export async function revokeEmployeeInvitations(
  unitOfWork: UnitOfWork,
  employeeId: string,
): Promise<void> {
  const invitations = await deleteEmployeeInvitations(unitOfWork.transaction, [employeeId]);
  await emitInviteeAccountChanges(unitOfWork, invitations);
}
