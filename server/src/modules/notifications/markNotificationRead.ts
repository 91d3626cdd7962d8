import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import { updateReadAt } from "./queries.js";
import type { Notification } from "./schemas.js";
import { serializeNotification } from "./serializeNotification.js";

export async function markNotificationRead(
  { actor, database, clock }: RequestContext,
  notificationId: string,
): Promise<Notification> {
  const notification = await updateReadAt(database, actor, notificationId, clock.getCurrentTime());
  if (!notification) throw new NotFoundError("Notification", notificationId);
  return serializeNotification(notification, actor.locale);
}
