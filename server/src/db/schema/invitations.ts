import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { employees } from "./employees.js";
import { facilities } from "./facilities.js";
import { ROLES } from "./memberships.js";
import { vendors } from "./vendors.js";

export const invitationRoleEnum = pgEnum("invitation_role", ROLES);

/** Pending invitations. Accepting or revoking one deletes its row. */
export const invitations = pgTable(
  "invitations",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    role: invitationRoleEnum().notNull(),
    facilityId: uuid().references(() => facilities.id),
    vendorId: uuid().references(() => vendors.id),
    employeeId: uuid().references(() => employees.id),
    locationIds: uuid().array().notNull().default([]),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.email),
    index().on(table.facilityId),
    index().on(table.vendorId),
    index().on(table.employeeId),
    check(
      "invitations_one_organization",
      sql`num_nonnulls(${table.facilityId}, ${table.vendorId}) = 1`,
    ),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
