import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { countUpToLimit } from "../../db/countUpToLimit.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { type NotificationRow, notifications } from "../../db/schema/notifications.js";
import type { PageQuery } from "../../schemas.js";
import type { Recipient } from "./recipients.js";

const NOTIFICATION_ORDER: PageOrder = {
  sortColumn: notifications.createdAt,
  idColumn: notifications.id,
  direction: "desc",
};

function buildNotificationScope({ userId, membershipId }: Recipient): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.membershipId, membershipId));
}

export async function selectNotificationPage(
  executor: QueryExecutor,
  recipient: Recipient,
  query: PageQuery,
): Promise<Page<NotificationRow>> {
  const rows = await executor
    .select()
    .from(notifications)
    .where(
      and(
        buildNotificationScope(recipient),
        buildCursorCondition(NOTIFICATION_ORDER, query.cursor),
      ),
    )
    .orderBy(...buildOrderBy(NOTIFICATION_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.createdAt);
}

export function countUnreadNotifications(
  executor: QueryExecutor,
  recipient: Recipient,
): Promise<number> {
  const isUnread = and(buildNotificationScope(recipient), isNull(notifications.readAt));
  return countUpToLimit(executor, executor.select().from(notifications).where(isUnread));
}

// Array parameters keep the statement's text the same for any number of recipients.
const insertRecipientRows = definePreparedQuery("insert_notifications", (executor) =>
  executor
    .insert(notifications)
    .select(
      executor
        .select({
          id: sql`gen_random_uuid()`.as("id"),
          userId: sql`user_id`.as("user_id"),
          membershipId: sql`membership_id`.as("membership_id"),
          kind: sql`${sql.placeholder("kind")}`.as("kind"),
          params: sql`${sql.placeholder("params")}`.as("params"),
          subjectType: sql`${sql.placeholder("subjectType")}`.as("subject_type"),
          subjectId: sql`${sql.placeholder("subjectId")}`.as("subject_id"),
          createdAt: sql`${sql.placeholder("createdAt")}`.as("created_at"),
          readAt: sql`null`.as("read_at"),
        })
        .from(
          sql`unnest(${sql.placeholder("userIds")}::uuid[], ${sql.placeholder("membershipIds")}::uuid[])
            as recipient (user_id, membership_id)`,
        ),
    )
    .returning({ id: notifications.id, membershipId: notifications.membershipId }),
);

export function insertNotifications(
  executor: QueryExecutor,
  recipients: Recipient[],
  content: Omit<NotificationRow, keyof Recipient | "id" | "readAt">,
): Promise<Pick<NotificationRow, "id" | "membershipId">[]> {
  return insertRecipientRows(executor, {
    ...content,
    userIds: recipients.map(({ userId }) => userId),
    membershipIds: recipients.map(({ membershipId }) => membershipId),
  });
}

/** Keeps an earlier `readAt`. Returns undefined for a notification of another recipient. */
export async function updateReadAt(
  executor: QueryExecutor,
  recipient: Recipient,
  notificationId: string,
  readAt: Date,
): Promise<NotificationRow | undefined> {
  const [notification] = await executor
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${readAt})` })
    .where(and(buildNotificationScope(recipient), eq(notifications.id, notificationId)))
    .returning();
  return notification;
}

export async function updateUnreadNotifications(
  executor: QueryExecutor,
  recipient: Recipient,
  readAt: Date,
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt })
    .where(and(buildNotificationScope(recipient), isNull(notifications.readAt)));
}
