import type { SubjectType } from "../../db/schema/notifications.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getMembershipRoom } from "../../gateways/realtime/rooms.js";
import type { NotificationKind, NotificationParams } from "../../i18n/notifications.js";
import { enqueueJobs } from "../../jobs/enqueueJobs.js";
import { SEND_PUSH_JOB } from "../push/sendPush.js";
import { insertNotifications } from "./queries.js";
import type { Recipient } from "./recipients.js";

export interface NotificationInput<Kind extends NotificationKind> {
  kind: Kind;
  params: NotificationParams[Kind];
  /** The record that the app opens when the notification is tapped. */
  subjectType: SubjectType;
  subjectId: string;
}

/** Stores one notification per recipient and enqueues its push in the same transaction. */
export async function notifyRecipients<Kind extends NotificationKind>(
  unitOfWork: UnitOfWork,
  recipients: Recipient[],
  input: NotificationInput<Kind>,
): Promise<void> {
  if (recipients.length === 0) return;
  const { transaction, currentTime } = unitOfWork;

  const notifications = await insertNotifications(transaction, recipients, {
    ...input,
    createdAt: currentTime,
  });
  await enqueueJobs(
    transaction,
    SEND_PUSH_JOB,
    notifications.map(({ id }) => ({ notificationId: id })),
  );

  for (const { id, membershipId } of notifications) {
    unitOfWork.emitAfterCommit({
      entityType: "notification",
      entityId: id,
      rooms: [getMembershipRoom(membershipId)],
    });
  }
}
