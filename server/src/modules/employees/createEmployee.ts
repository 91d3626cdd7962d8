import { getSingleRow } from "../../db/getSingleRow.js";
import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { assertGroupActive } from "../groups/assertGroupActive.js";
import { inviteEmployees } from "../invitations/employeeInvitations.js";
import { getEmployee } from "./getEmployee.js";
import { insertEmployees } from "./queries.js";
import { recordEmployeeChange } from "./recordEmployeeChange.js";
import type { Employee, NewEmployee } from "./schemas.js";

export async function createEmployee(
  context: RequestContext<VendorAdminActor>,
  input: NewEmployee,
): Promise<Employee> {
  const { actor } = context;

  const { id } = await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    if (input.groupId) await assertGroupActive(transaction, actor, input.groupId);

    const values = { ...input, vendorId: actor.vendorId, createdAt: currentTime };
    const employee = getSingleRow(await insertEmployees(transaction, [values]));
    await recordEmployeeChange(unitOfWork, actor, employee, { action: "employee.create" });
    await inviteEmployees(unitOfWork, actor, [employee]);
    return employee;
  });
  return getEmployee(context, id);
}
