import { sql } from "drizzle-orm";
import { check, date, index, integer, pgTable, timestamp, uuid } from "drizzle-orm/pg-core";
import { INSTANT, wallClockTime } from "./columns.js";
import { employees, groups } from "./employees.js";
import { facilities } from "./facilities.js";
import { locations, resources } from "./locations.js";
import { vendors } from "./vendors.js";

export const accessWindows = pgTable(
  "access_windows",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    /** Null means every employee of the vendor. */
    groupId: uuid().references(() => groups.id),
    /** Weekdays on which the window starts; 0 is Sunday. */
    days: integer().array().notNull(),
    startTime: wallClockTime().notNull(),
    /** A value at or before `startTime` is on the next day. */
    endTime: wallClockTime().notNull(),
    fromDate: date().notNull(),
    toDate: date(),
  },
  (table) => [
    index().on(table.facilityId, table.vendorId),
    index().on(table.vendorId),
    check("access_windows_date_order", sql`${table.toDate} >= ${table.fromDate}`),
  ],
);

/** The exclusion constraint `bookings_no_overlap` is in a custom migration; Drizzle cannot declare it. */
export const bookings = pgTable(
  "bookings",
  {
    id: uuid().primaryKey().defaultRandom(),
    resourceId: uuid()
      .notNull()
      .references(() => resources.id),
    employeeId: uuid().references(() => employees.id),
    groupId: uuid().references(() => groups.id),
    start: timestamp(INSTANT).notNull(),
    end: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.resourceId, table.end),
    index().on(table.employeeId, table.end),
    index().on(table.groupId, table.end),
    check("bookings_time_order", sql`${table.end} > ${table.start}`),
    check("bookings_one_assignee", sql`num_nonnulls(${table.employeeId}, ${table.groupId}) <= 1`),
  ],
);

export type AccessWindowRow = typeof accessWindows.$inferSelect;
export type BookingRow = typeof bookings.$inferSelect;
