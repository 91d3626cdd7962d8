import type { QueryExecutor } from "../../db/client.js";
import type { FacilityEmployeeRow } from "../../db/schema/approvals.js";
import type { EmployeeRow } from "../../db/schema/employees.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError, NotFoundError } from "../../errors.js";
import {
  getFacilityStaffRoom,
  getMembershipRoom,
  getVendorAdminRoom,
} from "../../gateways/realtime/rooms.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";
import { getEmployee } from "../employees/getEmployee.js";
import { lockEmployee } from "../employees/queries.js";
import type { Employee } from "../employees/schemas.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import { markSubjectNotificationsRead } from "../notifications/markSubjectNotificationsRead.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { clearVisitFlags, flagOpenVisits } from "../visits/flagOpenVisits.js";
import { listOwnerRecipients } from "./listOwnerRecipients.js";
import { findPortraitOwnerId, updateEmployeeReview } from "./queries.js";
import type { EmployeeDecision } from "./schemas.js";
import { SelfReviewError } from "./selfReview.js";
import { lockVendorLink } from "./vendorLinks.js";

export async function reviewEmployee(
  context: RequestContext<AdminActor>,
  employeeId: string,
  decision: EmployeeDecision,
): Promise<Employee> {
  const { actor } = context;
  const { facilityId } = actor;
  const { status } = decision;
  const portraitId = decision.portraitId ?? undefined;
  const reason = status === "approved" ? null : (decision.reason ?? null);

  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const employee = await lockEmployee(transaction, actor, employeeId);
    const { vendorId, fullName } = employee;
    if (employee.userId === actor.userId) throw new SelfReviewError(employeeId);
    if (portraitId) await assertCurrentPortrait(transaction, employee, portraitId);

    const { facilityName } = await lockVendorLink(transaction, { facilityId, vendorId });
    const review = { facilityId, employeeId, status, reason, updatedAt: currentTime };
    if (!(await updateEmployeeReview(transaction, review))) return;

    await markSubjectNotificationsRead(unitOfWork, actor, employeeId);
    await recordAuditEvent(unitOfWork, actor, {
      action: status === "approved" ? "employee.approve" : "employee.reject",
      facilityId,
      subjectId: employeeId,
      subjectName: fullName,
      details: { reason, portraitId },
    });
    unitOfWork.emitAfterCommit({
      entityType: "employee",
      entityId: employeeId,
      rooms: [
        getFacilityStaffRoom(facilityId),
        getVendorAdminRoom(vendorId),
        getMembershipRoom(employeeId),
      ],
    });
    await notifyRecipients(
      unitOfWork,
      await listOwnerRecipients(transaction, vendorId, employeeId),
      {
        kind: `employee_${status}`,
        params: { facilityName, employeeName: fullName, reason },
        subjectType: "employee",
        subjectId: employeeId,
      },
    );

    await updateVisitFlags(unitOfWork, review);
    await recomputeVendorLocks(unitOfWork, { facilityId, vendorId });
  });
  return getEmployee(context, employeeId);
}

async function updateVisitFlags(
  unitOfWork: UnitOfWork,
  { facilityId, employeeId, status }: FacilityEmployeeRow,
): Promise<void> {
  if (status === "approved") {
    await clearVisitFlags(unitOfWork, { facilityId, employeeId, flag: "employee_rejected" });
    await clearVisitFlags(unitOfWork, { facilityId, employeeId, flag: "employee_withdrawn" });
  } else {
    await flagOpenVisits(unitOfWork, { facilityId, employeeId, flag: "employee_rejected" });
  }
}

async function assertCurrentPortrait(
  executor: QueryExecutor,
  employee: EmployeeRow,
  portraitId: string,
): Promise<void> {
  if (portraitId === employee.portraitId) return;

  // A replaced portrait may have been deleted, so only one with another owner counts as not found.
  const ownerId = await findPortraitOwnerId(executor, portraitId);
  if (ownerId && ownerId !== employee.id) throw new NotFoundError("Portrait", portraitId);
  throw new ConflictError(
    "portrait_changed",
    `portraitId ${portraitId} is not the current portrait of employee ${employee.id}`,
  );
}
