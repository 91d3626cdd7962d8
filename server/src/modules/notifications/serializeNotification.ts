import type { NotificationRow } from "../../db/schema/notifications.js";
import type { Locale } from "../../db/schema/users.js";
import { renderNotification } from "../../i18n/notifications.js";
import type { Notification } from "./schemas.js";

export function serializeNotification(notification: NotificationRow, locale: Locale): Notification {
  const { kind, params, subjectType, subjectId } = notification;
  return {
    ...notification,
    ...renderNotification(locale, kind, params),
    visitId: subjectType === "visit" ? subjectId : null,
  };
}
