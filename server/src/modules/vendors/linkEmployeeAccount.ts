import type { EmployeeRow } from "../../db/schema/employees.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getVendorAdminRoom } from "../../gateways/realtime/rooms.js";
import { emitAccountChange } from "../account/emitAccountChange.js";
import { updateUserRow } from "../account/queries.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { UserActor } from "../auth/actor.js";
import { updateEmployeeRow } from "../employees/queries.js";

/** Makes the employee record a membership of `actor`. A user without a name takes the record's. */
export async function linkEmployeeAccount(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  employee: EmployeeRow,
): Promise<void> {
  const { transaction } = unitOfWork;
  await updateEmployeeRow(transaction, employee.id, { userId: actor.userId });
  if (!actor.fullName)
    await updateUserRow(transaction, actor.userId, { fullName: employee.fullName });

  await recordAuditEvent(unitOfWork, actor, {
    action: "employee.join",
    facilityId: null,
    subjectId: employee.id,
    subjectName: employee.fullName,
  });
  unitOfWork.emitAfterCommit({
    entityType: "employee",
    entityId: employee.id,
    rooms: [getVendorAdminRoom(employee.vendorId)],
  });
  emitAccountChange(unitOfWork, actor.userId);
}
