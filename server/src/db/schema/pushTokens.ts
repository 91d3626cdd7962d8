import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions, users } from "./users.js";

export const pushPlatformEnum = pgEnum("push_platform", ["ios", "android"]);

export const pushTokens = pgTable(
  "push_tokens",
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    /** Signing out deletes the session, and this token with it. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    platform: pushPlatformEnum().notNull(),
    modelName: text(),
    osVersion: text(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);

export type PushTokenRow = typeof pushTokens.$inferSelect;
