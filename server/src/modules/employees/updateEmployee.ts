import type { EmployeeRow } from "../../db/schema/employees.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ForbiddenError } from "../../errors.js";
import { getMembershipRoom } from "../../gateways/realtime/rooms.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import type { VendorActor, VendorAdminActor } from "../auth/actor.js";
import { assertGroupActive } from "../groups/assertGroupActive.js";
import { inviteEmployees, revokeEmployeeInvitations } from "../invitations/employeeInvitations.js";
import { getEmployee } from "./getEmployee.js";
import { lockEmployee, updateEmployeeRow } from "./queries.js";
import { recordEmployeeChange } from "./recordEmployeeChange.js";
import { resetApprovals } from "./resetApprovals.js";
import type { Employee, EmployeeChanges } from "./schemas.js";

export async function updateEmployee(
  context: RequestContext<VendorActor>,
  employeeId: string,
  changes: EmployeeChanges,
): Promise<Employee> {
  const { actor, realtimeGateway } = context;
  if (actor.role === "employee" && ("email" in changes || "groupId" in changes)) {
    throw new ForbiddenError("forbidden", "Role employee may change only fullName");
  }

  const changedFields = await runInTransaction(context, (unitOfWork) =>
    applyChanges(unitOfWork, actor, employeeId, changes),
  );

  if (changedFields.includes("email"))
    realtimeGateway.disconnectRoom(getMembershipRoom(employeeId));
  return getEmployee(context, employeeId);
}

/** Returns the names of the fields that changed. */
async function applyChanges(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  employeeId: string,
  changes: EmployeeChanges,
): Promise<(keyof EmployeeChanges)[]> {
  const { transaction } = unitOfWork;
  const currentEmployee = await lockEmployee(transaction, actor, employeeId);
  const changedFields = listChangedFields(currentEmployee, changes);
  if (changedFields.length === 0) return changedFields;

  if (changes.groupId && changedFields.includes("groupId")) {
    await assertGroupActive(transaction, actor, changes.groupId);
  }
  const employee = await updateEmployeeRow(transaction, employeeId, changes);
  await recordEmployeeChange(unitOfWork, actor, employee, {
    action: "employee.update",
    details: { changedFields },
  });

  if (changedFields.includes("fullName")) await resetApprovals(unitOfWork, actor, employeeId);
  if (changedFields.includes("email") && actor.role === "vendor_admin") {
    await replaceAccount(unitOfWork, actor, employee);
  }
  return changedFields;
}

/** Removes the previous address's invitation and account link, and invites the new address. */
async function replaceAccount(
  unitOfWork: UnitOfWork,
  actor: VendorAdminActor,
  { id: employeeId, userId }: EmployeeRow,
): Promise<void> {
  await revokeEmployeeInvitations(unitOfWork, employeeId);
  const employee = await updateEmployeeRow(unitOfWork.transaction, employeeId, { userId: null });
  await inviteEmployees(unitOfWork, actor, [employee]);
  if (userId) emitAccountChange(unitOfWork, userId);
}
