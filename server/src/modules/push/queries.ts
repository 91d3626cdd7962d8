import { eq, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { type NotificationRow, notifications } from "../../db/schema/notifications.js";
import { type Locale, users } from "../../db/schema/users.js";

const selectNotification = definePreparedQuery("select_notification", (executor) =>
  executor
    .select({ notification: notifications, locale: users.locale })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(eq(notifications.id, sql.placeholder("notificationId"))),
);

export async function findNotificationWithLocale(
  executor: QueryExecutor,
  notificationId: string,
): Promise<{ notification: NotificationRow; locale: Locale } | undefined> {
  const [row] = await selectNotification(executor, { notificationId });
  return row;
}
