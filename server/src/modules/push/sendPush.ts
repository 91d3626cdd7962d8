import type { Dependencies } from "../../dependencies.js";
import { renderNotification } from "../../i18n/notifications.js";
import type { JobType } from "../../jobs/enqueueJobs.js";
import { findNotificationWithLocale } from "./queries.js";

interface PushPayload {
  notificationId: string;
}

/** Stops retrying after about 3.5 hours. The alert stays in the app either way. */
export const SEND_PUSH_JOB: JobType<PushPayload> = { name: "send_push", maxAttempts: 10 };

export async function sendPush(
  { database, pushGateway }: Dependencies,
  { notificationId }: PushPayload,
): Promise<void> {
  const row = await findNotificationWithLocale(database, notificationId);
  if (!row) return;

  const { userId, membershipId, kind, params, subjectType, subjectId } = row.notification;
  const { title, body } = renderNotification(row.locale, kind, params);
  await pushGateway.send(userId, title, body, {
    notificationId,
    membershipId,
    kind,
    subjectType,
    subjectId,
  });
}
