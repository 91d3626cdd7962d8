import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { EmployeeRow } from "../../db/schema/employees.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError } from "../../errors.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { shareRequiredEmployeeDocuments } from "../documents/shareDocuments.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { selectStaffRecipients } from "../notifications/recipients.js";
import { getEmployeeRow, lockEmployees } from "./queries.js";
import { recordEmployeeChange } from "./recordEmployeeChange.js";
import type { BatchSubmission, BatchSubmissionResult } from "./schemas.js";
import { getFacilityLink, upsertSubmissions } from "./submissionQueries.js";

/** Submits all of `employeeIds` or none. Those already pending or approved there are unchanged. */
export function submitEmployees(
  context: RequestContext<VendorAdminActor>,
  { facilityId, employeeIds }: BatchSubmission,
): Promise<BatchSubmissionResult> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const employees = await lockEmployees(unitOfWork.transaction, actor, employeeIds);
    const link = await getFacilityLink(unitOfWork.transaction, actor, facilityId);
    if (link.status === "denied") {
      throw new ConflictError("submission_denied", `Facility ${facilityId} has denied the vendor`);
    }
    employees.forEach(assertSubmittable);

    const uniqueIds = employees.map(({ id }) => id);
    const submittedIds = await upsertSubmissions(unitOfWork, facilityId, uniqueIds);
    for (const employee of employees.filter(({ id }) => submittedIds.includes(id))) {
      await recordEmployeeChange(unitOfWork, actor, employee, {
        action: "employee.submit",
        facilityIds: [facilityId],
      });
      await shareRequiredEmployeeDocuments(unitOfWork, actor, {
        employeeId: employee.id,
        facilityId,
      });
    }

    await notifyFacilityAdmins(unitOfWork, actor, { facilityId, employeeIds: submittedIds });
    return { submittedCount: submittedIds.length };
  });
}

function assertSubmittable({ id, fullName, portraitId, disabledAt }: EmployeeRow): void {
  if (disabledAt) {
    throw new ConflictError("submission_disabled", `Employee ${id} is disabled`, { fullName });
  }
  if (!portraitId) {
    throw new ConflictError("submission_portrait_required", `Employee ${id} has no portraitId`, {
      fullName,
    });
  }
}

/** A batch causes one notification per admin, not one per employee. */
async function notifyFacilityAdmins(
  unitOfWork: UnitOfWork,
  actor: VendorAdminActor,
  { facilityId, employeeIds }: BatchSubmission,
): Promise<void> {
  const { transaction } = unitOfWork;
  const [firstEmployeeId] = employeeIds;
  if (!firstEmployeeId) return;

  const admins = await selectStaffRecipients(transaction, { facilityId, role: "admin" });
  const { fullName, vendorName } = await getEmployeeRow(transaction, actor, firstEmployeeId);
  if (employeeIds.length === 1) {
    await notifyRecipients(unitOfWork, admins, {
      kind: "employee_submitted",
      params: { employeeName: fullName, vendorName },
      subjectType: "employee",
      subjectId: firstEmployeeId,
    });
  } else {
    await notifyRecipients(unitOfWork, admins, {
      kind: "crew_submitted",
      params: { employeeCount: employeeIds.length, vendorName },
      subjectType: "vendor",
      subjectId: actor.vendorId,
    });
  }
}
