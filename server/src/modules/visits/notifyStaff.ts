import type { QueryExecutor } from "../../db/client.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { VisitParams } from "../../i18n/en/visits.js";
import type { NotificationKind, NotificationParams } from "../../i18n/notifications.js";
import { notifyRecipients } from "../notifications/notifyRecipients.js";
import { type Recipient, selectStaffRecipients } from "../notifications/recipients.js";
import type { NamedVisitRow } from "./queries.js";

/** The kinds whose text needs only VisitParams. */
type VisitNotificationKind = {
  [Kind in NotificationKind]: VisitParams extends NotificationParams[Kind] ? Kind : never;
}[NotificationKind];

export async function notifyDesk(
  unitOfWork: UnitOfWork,
  visit: NamedVisitRow,
  kind: VisitNotificationKind,
): Promise<void> {
  const recipients = await selectDeskRecipients(unitOfWork.transaction, visit);
  await sendVisitNotification(unitOfWork, recipients, visit, kind);
}

export async function notifyAdmins(
  unitOfWork: UnitOfWork,
  visit: NamedVisitRow,
  kind: VisitNotificationKind,
): Promise<void> {
  const admins = await selectStaffRecipients(unitOfWork.transaction, {
    facilityId: visit.facilityId,
    locationId: visit.locationId,
    role: "admin",
  });
  await sendVisitNotification(unitOfWork, admins, visit, kind);
}

export function sendVisitNotification(
  unitOfWork: UnitOfWork,
  recipients: Recipient[],
  visit: NamedVisitRow,
  kind: VisitNotificationKind,
): Promise<void> {
  return notifyRecipients(unitOfWork, recipients, {
    kind,
    params: getVisitParams(visit),
    subjectType: "visit",
    subjectId: visit.id,
  });
}

/** The location's security officers, or its admins when it has none. */
export async function selectDeskRecipients(
  executor: QueryExecutor,
  { facilityId, locationId }: NamedVisitRow,
): Promise<Recipient[]> {
  const staff = await selectStaffRecipients(executor, { facilityId, locationId });
  const officers = staff.filter(({ role }) => role === "security");
  return officers.length > 0 ? officers : staff;
}

export function getVisitParams({
  employeeName,
  vendorName,
  locationName,
}: NamedVisitRow): VisitParams {
  return { employeeName, vendorName, locationName };
}
