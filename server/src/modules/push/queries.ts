import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { type NotificationRow, notifications } from "../../db/schema/notifications.js";
import { type Locale, users } from "../../db/schema/users.js";

export async function findNotificationWithLocale(
  executor: QueryExecutor,
  notificationId: string,
): Promise<{ notification: NotificationRow; locale: Locale } | undefined> {
  const [row] = await executor
    .select({ notification: notifications, locale: users.locale })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(eq(notifications.id, notificationId));
  return row;
}
