import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { foldCaseAndAccents } from "../foldCaseAndAccents.js";
import { INSTANT } from "./columns.js";
import { users } from "./users.js";
import { vendors } from "./vendors.js";

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey().defaultRandom(),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    name: text().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.vendorId, table.name),
    uniqueIndex("groups_vendor_name_unique").on(table.vendorId, sql`lower(${table.name})`),
  ],
);

export const employees = pgTable(
  "employees",
  {
    id: uuid().primaryKey().defaultRandom(),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    fullName: text().notNull(),
    /** Its trigram index needs an extension, so it is in a custom migration. */
    searchName: text().generatedAlwaysAs(foldCaseAndAccents(sql`full_name`)),
    email: text(),
    portraitId: uuid().references((): AnyPgColumn => portraits.id, { onDelete: "set null" }),
    groupId: uuid().references(() => groups.id),
    disabledAt: timestamp(INSTANT),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.vendorId, table.fullName, table.id),
    index().on(table.fullName, table.id, table.searchName, table.disabledAt),
    index().on(table.groupId),
    index().on(table.email),
    index().on(table.portraitId),
    uniqueIndex("employees_user_vendor_unique").on(table.userId, table.vendorId),
    uniqueIndex("employees_vendor_email_unique").on(table.vendorId, table.email),
  ],
);

export const portraits = pgTable(
  "portraits",
  {
    id: uuid().primaryKey().defaultRandom(),
    employeeId: uuid()
      .notNull()
      .references(() => employees.id),
    filePath: text().notNull(),
    thumbnailPath: text().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.employeeId)],
);

export type GroupRow = typeof groups.$inferSelect;
export type EmployeeRow = typeof employees.$inferSelect;
export type PortraitRow = typeof portraits.$inferSelect;
