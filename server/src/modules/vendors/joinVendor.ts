import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { EmployeeActor, UserActor } from "../auth/actor.js";
import { findOrInsertEmployee } from "../employees/enrollmentQueries.js";
import { getEmployee } from "../employees/getEmployee.js";
import type { Employee } from "../employees/schemas.js";
import { revokeEmployeeInvitations } from "../invitations/employeeInvitations.js";
import { resolveInviteCode } from "../invitations/inviteCodes.js";
import { lockOrganization } from "../staff/organization.js";
import { linkEmployeeAccount } from "./linkEmployeeAccount.js";
import { findVendorByInviteCode } from "./profileQueries.js";
import type { VendorJoin } from "./schemas.js";

/** A claimed record keeps its enrolled name: changing it would reset the facilities' approvals. */
export async function joinVendor(
  context: RequestContext<UserActor>,
  { inviteCode, fullName }: VendorJoin,
): Promise<Employee> {
  const { actor } = context;
  const { id: vendorId } = await resolveInviteCode(context, inviteCode, findVendorByInviteCode);

  const employeeId = await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    await lockOrganization(transaction, { kind: "vendor", id: vendorId });
    const employee = await findOrInsertEmployee(transaction, {
      vendorId,
      fullName,
      email: actor.email,
      createdAt: currentTime,
    });
    if (employee.userId !== actor.userId) {
      await linkEmployeeAccount(unitOfWork, actor, employee);
      await revokeEmployeeInvitations(unitOfWork, employee.id);
    }
    return employee.id;
  });

  const employeeActor: EmployeeActor = {
    ...actor,
    role: "employee",
    membershipId: employeeId,
    vendorId,
    employeeId,
  };
  return getEmployee({ ...context, actor: employeeActor }, employeeId);
}
