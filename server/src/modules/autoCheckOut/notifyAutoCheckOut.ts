import type { UnitOfWork } from "../../db/unitOfWork.js";
import { type NotificationInput, notifyRecipients } from "../notifications/notifyRecipients.js";
import { selectEmployeeRecipients, selectStaffRecipients } from "../notifications/recipients.js";
import { getVisitParams } from "../visits/notifyStaff.js";
import type { NamedVisitRow } from "../visits/queries.js";

export async function notifyAutoCheckOut(
  unitOfWork: UnitOfWork,
  visit: NamedVisitRow,
): Promise<void> {
  const { transaction } = unitOfWork;
  const { facilityId, locationId, employeeId } = visit;
  const admins = await selectStaffRecipients(transaction, {
    facilityId,
    locationId,
    role: "admin",
  });
  const employees = await selectEmployeeRecipients(transaction, [employeeId]);

  await notifyRecipients(unitOfWork, admins, buildNotification(visit, { isOwnVisit: false }));
  await notifyRecipients(unitOfWork, employees, buildNotification(visit, { isOwnVisit: true }));
}

function buildNotification(
  visit: NamedVisitRow,
  { isOwnVisit }: { isOwnVisit: boolean },
): NotificationInput<"auto_check_out"> {
  return {
    kind: "auto_check_out",
    params: { ...getVisitParams(visit), isOwnVisit },
    subjectType: "visit",
    subjectId: visit.id,
  };
}
