import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorActor } from "../auth/actor.js";
import { getEmployee } from "../employees/getEmployee.js";
import { lockEmployee, updateEmployeeRow } from "../employees/queries.js";
import { recordEmployeeChange } from "../employees/recordEmployeeChange.js";
import { resetApprovals } from "../employees/resetApprovals.js";
import type { Employee } from "../employees/schemas.js";
import { enqueueFileDeletion } from "../files/enqueueFileDeletion.js";
import { listPortraitPaths } from "./listPortraitPaths.js";
import { deleteUnusedPortraits } from "./queries.js";

/** Leaves the employee without a portrait. A visit keeps the one that was shown at the desk. */
export async function deletePortrait(
  context: RequestContext<VendorActor>,
  employeeId: string,
): Promise<Employee> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const employee = await lockEmployee(transaction, actor, employeeId);
    if (!employee.portraitId) return;

    await updateEmployeeRow(transaction, employeeId, { portraitId: null });
    await recordEmployeeChange(unitOfWork, actor, employee, { action: "employee.delete_portrait" });
    await resetApprovals(unitOfWork, actor, employeeId);

    const portraits = await deleteUnusedPortraits(transaction, employeeId);
    const filePaths = portraits.flatMap(listPortraitPaths);
    await enqueueFileDeletion(transaction, filePaths);
  });
  return getEmployee(context, employeeId);
}
