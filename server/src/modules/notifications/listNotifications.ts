import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { PageQuery } from "../../schemas.js";
import { selectNotificationPage } from "./queries.js";
import type { Notification } from "./schemas.js";
import { serializeNotification } from "./serializeNotification.js";

export async function listNotifications(
  { actor, database }: RequestContext,
  query: PageQuery,
): Promise<Page<Notification>> {
  const { items, nextCursor } = await selectNotificationPage(database, actor, query);
  return { items: items.map((row) => serializeNotification(row, actor.locale)), nextCursor };
}
