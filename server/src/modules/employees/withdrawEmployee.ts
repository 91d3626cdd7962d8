import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { flagOpenVisits } from "../visits/flagOpenVisits.js";
import { getEmployee } from "./getEmployee.js";
import { lockEmployee } from "./queries.js";
import { recordEmployeeChange } from "./recordEmployeeChange.js";
import type { Employee } from "./schemas.js";
import { deleteSubmission, getFacilityLink } from "./submissionQueries.js";

export async function withdrawEmployee(
  context: RequestContext<VendorAdminActor>,
  employeeId: string,
  facilityId: string,
): Promise<Employee> {
  const { actor } = context;

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const employee = await lockEmployee(transaction, actor, employeeId);
    const { vendorId } = await getFacilityLink(transaction, actor, facilityId);
    const wasSubmitted = await deleteSubmission(transaction, facilityId, employeeId);
    if (!wasSubmitted) return;

    await recordEmployeeChange(unitOfWork, actor, employee, {
      action: "employee.withdraw",
      facilityIds: [facilityId],
    });
    await recomputeVendorLocks(unitOfWork, { facilityId, vendorId });
    await flagOpenVisits(unitOfWork, { facilityId, employeeId, flag: "employee_withdrawn" });
  });
  return getEmployee(context, employeeId);
}
