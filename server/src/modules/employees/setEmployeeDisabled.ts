import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { clearVisitFlags, flagOpenVisits } from "../visits/flagOpenVisits.js";
import { getEmployee } from "./getEmployee.js";
import { lockEmployee, updateEmployeeRow } from "./queries.js";
import { recordEmployeeChange } from "./recordEmployeeChange.js";
import type { Employee } from "./schemas.js";

/** Each facility's decision is kept, so it applies again when the employee is enabled. */
export async function setEmployeeDisabled(
  context: RequestContext<VendorAdminActor>,
  employeeId: string,
  isDisabled: boolean,
): Promise<Employee> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const employee = await lockEmployee(transaction, actor, employeeId);
    const wasDisabled = employee.disabledAt !== null;
    if (wasDisabled === isDisabled) return;

    await updateEmployeeRow(transaction, employeeId, {
      disabledAt: isDisabled ? currentTime : null,
    });
    await recordEmployeeChange(unitOfWork, actor, employee, {
      action: isDisabled ? "employee.disable" : "employee.enable",
    });
    await recomputeVendorLocks(unitOfWork, { vendorId: actor.vendorId });

    const updateVisitFlags = isDisabled ? flagOpenVisits : clearVisitFlags;
    await updateVisitFlags(unitOfWork, { employeeId, flag: "employee_disabled" });
  });
  return getEmployee(context, employeeId);
}
