import type { EmployeeRow } from "../../db/schema/employees.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import {
  getFacilityStaffRoom,
  getMembershipRoom,
  getVendorAdminRoom,
} from "../../gateways/realtime/rooms.js";
import { type AuditEventInput, recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";
import { selectSubmittedFacilityIds } from "./submissionQueries.js";

interface EmployeeChange extends Pick<AuditEventInput, "action" | "details"> {
  /** The facilities that may know of the change. Default: all that the employee is submitted to. */
  facilityIds?: string[];
}

/** Audits a change to an employee, and emits it to them, their vendor and the facilities. */
export async function recordEmployeeChange(
  unitOfWork: UnitOfWork,
  actor: UserActor | null,
  employee: EmployeeRow,
  change: EmployeeChange,
): Promise<void> {
  const facilityIds =
    change.facilityIds ?? (await selectSubmittedFacilityIds(unitOfWork.transaction, employee.id));

  const auditFacilityIds = facilityIds.length > 0 ? facilityIds : [null];
  for (const facilityId of auditFacilityIds) {
    await recordAuditEvent(unitOfWork, actor, {
      action: change.action,
      details: change.details,
      facilityId,
      subjectId: employee.id,
      subjectName: employee.fullName,
    });
  }

  unitOfWork.emitAfterCommit({
    entityType: "employee",
    entityId: employee.id,
    rooms: [
      getMembershipRoom(employee.id),
      getVendorAdminRoom(employee.vendorId),
      ...facilityIds.map(getFacilityStaffRoom),
    ],
  });
}
