import { sql } from "drizzle-orm";
import { index, jsonb, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { NotificationKind, NotificationParams } from "../../i18n/notifications.js";
import { INSTANT } from "./columns.js";
import { users } from "./users.js";

/** The types of record that a notification can open. */
export const SUBJECT_TYPES = [
  "visit",
  "document",
  "vendor",
  "employee",
  "roll_call",
  "report",
] as const;

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    membershipId: uuid().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    /** Template arguments. The title and body are rendered on read, in the user's current locale. */
    params: jsonb().$type<NotificationParams[NotificationKind]>().notNull(),
    subjectType: text({ enum: SUBJECT_TYPES }).notNull(),
    subjectId: uuid().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    readAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.userId, table.membershipId, table.createdAt, table.id),
    index("notifications_unread_index")
      .on(table.userId, table.membershipId)
      .where(sql`${table.readAt} is null`),
  ],
);

export type SubjectType = (typeof SUBJECT_TYPES)[number];
export type NotificationRow = typeof notifications.$inferSelect;
