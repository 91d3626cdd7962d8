import { sql } from "drizzle-orm";
import { check, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { buildEmailNameIndex, INSTANT } from "./columns.js";
import { employees } from "./employees.js";
import { facilities } from "./facilities.js";
import { locations } from "./locations.js";

/** One-time access. From `start` until `end` it replaces the access window, and no other check. */
export const accessOverrides = pgTable(
  "access_overrides",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    start: timestamp(INSTANT).notNull(),
    end: timestamp(INSTANT).notNull(),
    reason: text().notNull(),
    createdByName: text().notNull(),
    revokedAt: timestamp(INSTANT),
  },
  (table) => [
    index().on(table.employeeId, table.end),
    index().on(table.facilityId, table.end, table.id),
    buildEmailNameIndex(table.createdByName),
    check("access_overrides_time_order", sql`${table.end} > ${table.start}`),
  ],
);

export type AccessOverrideRow = typeof accessOverrides.$inferSelect;
