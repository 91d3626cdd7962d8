import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { VendorActor } from "../auth/actor.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import {
  selectEmployeeRecipients,
  selectStaffRecipients,
  selectVendorAdminRecipients,
} from "../notifications/recipients.js";
import { getEmployeeRow } from "./queries.js";
import { resetSubmissions } from "./submissionQueries.js";

/** Returns the employee to `pending` at every facility, after a change of name or portrait. */
export async function resetApprovals(
  unitOfWork: UnitOfWork,
  actor: VendorActor,
  employeeId: string,
): Promise<void> {
  const { transaction } = unitOfWork;
  const submissions = await resetSubmissions(unitOfWork, employeeId);
  if (submissions.length === 0) return;

  await recomputeVendorLocks(unitOfWork, { vendorId: actor.vendorId });

  const recipients =
    actor.role === "employee"
      ? await selectVendorAdminRecipients(transaction, actor.vendorId)
      : await selectEmployeeRecipients(transaction, [employeeId]);
  for (const { facilityId } of submissions) {
    recipients.push(...(await selectStaffRecipients(transaction, { facilityId, role: "admin" })));
  }

  const { fullName, vendorName } = await getEmployeeRow(transaction, actor, employeeId);
  await notifyRecipients(unitOfWork, recipients, {
    kind: "employee_identity_changed",
    params: { employeeName: fullName, vendorName },
    subjectType: "employee",
    subjectId: employeeId,
  });
}
