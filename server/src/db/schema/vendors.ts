import { index, pgTable, text, timestamp, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { users } from "./users.js";

export const vendors = pgTable(
  "vendors",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    contactEmail: text().notNull(),
    inviteCode: text().notNull().unique("vendors_invite_code_unique"),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.name, table.id)],
);

/** A vendor's admins. */
export const vendorUsers = pgTable(
  "vendor_users",
  {
    id: uuid().primaryKey().defaultRandom(),
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [uniqueIndex().on(table.vendorId, table.userId), index().on(table.userId)],
);

export type VendorRow = typeof vendors.$inferSelect;
export type VendorUserRow = typeof vendorUsers.$inferSelect;
