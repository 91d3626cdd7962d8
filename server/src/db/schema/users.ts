import { index, integer, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";

export const localeEnum = pgEnum("locale", ["en", "es"]);

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  fullName: text(),
  locale: localeEnum().notNull().default("en"),
  createdAt: timestamp(INSTANT).notNull(),
});

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.email)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type Locale = (typeof localeEnum.enumValues)[number];
export type UserRow = typeof users.$inferSelect;
export type SignInCodeRow = typeof signInCodes.$inferSelect;
