import type { Locale } from "../db/schema/users.js";
import { type Catalog, englishCatalog } from "./en/index.js";
import { getCatalog } from "./getCatalog.js";
import type { NotificationText } from "./NotificationText.js";

export type NotificationKind = keyof Catalog["notifications"];

export type NotificationParams = {
  [Kind in NotificationKind]: Parameters<Catalog["notifications"][Kind]>[0];
};

type NotificationTemplates = {
  [Kind in NotificationKind]: (params: NotificationParams[Kind]) => NotificationText;
};

export const NOTIFICATION_KINDS = Object.keys(
  englishCatalog.notifications,
).sort() as NotificationKind[];

export function renderNotification<Kind extends NotificationKind>(
  locale: Locale,
  kind: Kind,
  params: NotificationParams[Kind],
): NotificationText {
  const templates: NotificationTemplates = getCatalog(locale).notifications;
  return templates[kind](params);
}
