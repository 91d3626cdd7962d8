import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { buildEmailNameIndex, INSTANT } from "./columns.js";
import { employees } from "./employees.js";
import { facilities } from "./facilities.js";
import { locations } from "./locations.js";
import { vendors } from "./vendors.js";

export const rollCalls = pgTable(
  "roll_calls",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    startedAt: timestamp(INSTANT).notNull(),
    startedByName: text().notNull(),
    endedAt: timestamp(INSTANT),
    endedByName: text(),
    /** Stored, so that a list of roll calls need not count their entries. */
    entryCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex("roll_calls_one_active_per_facility")
      .on(table.facilityId)
      .where(sql`${table.endedAt} is null`),
    index().on(table.facilityId, table.startedAt, table.id),
  ],
);

/** One person who was on site at `startedAt`. Names are copied, so a rename leaves the record as is. */
export const rollCallEntries = pgTable(
  "roll_call_entries",
  {
    id: uuid().primaryKey().defaultRandom(),
    rollCallId: uuid()
      .notNull()
      .references(() => rollCalls.id),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    employeeName: text().notNull(),
    /** Not a foreign key: the entry outlives a deleted portrait. */
    portraitId: uuid(),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    vendorName: text().notNull(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    locationName: text().notNull(),
    isSafe: boolean().notNull().default(false),
    /** When the newest mark was made on its device, which can be long before it was received. */
    markedAt: timestamp(INSTANT),
    markedByName: text(),
  },
  (table) => [
    uniqueIndex().on(table.rollCallId, table.employeeId),
    index().on(table.employeeId),
    index()
      .on(table.rollCallId)
      .where(sql`not ${table.isSafe}`),
    buildEmailNameIndex(table.markedByName),
  ],
);

export type RollCallRow = typeof rollCalls.$inferSelect;
export type RollCallEntryRow = typeof rollCallEntries.$inferSelect;
