import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { documentTypeEnum } from "./documentTypes.js";
import { users } from "./users.js";

export const facilityRoleEnum = pgEnum("facility_role", ["admin", "security"]);

export const facilities = pgTable("facilities", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timezone: text().notNull(),
  inviteCode: text().notNull().unique("facilities_invite_code_unique"),
  lockoutOnExpiry: boolean().notNull().default(false),
  warnDays: integer().notNull().default(30),
  requiredVendorDocumentTypes: documentTypeEnum().array().notNull().default(["general_liability"]),
  requiredEmployeeDocumentTypes: documentTypeEnum().array().notNull().default(["photo_id"]),
  /** Lowest accepted each-occurrence amount, in whole dollars. */
  minimumLiabilityAmount: bigint({ mode: "number" }),
  createdAt: timestamp(INSTANT).notNull(),
});

export const facilityUsers = pgTable(
  "facility_users",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    role: facilityRoleEnum().notNull(),
    /** An empty array means every location of the facility. */
    locationIds: uuid().array().notNull().default([]),
  },
  (table) => [uniqueIndex().on(table.facilityId, table.userId), index().on(table.userId)],
);

export type FacilityRole = (typeof facilityRoleEnum.enumValues)[number];
export type FacilityRow = typeof facilities.$inferSelect;
export type FacilityUserRow = typeof facilityUsers.$inferSelect;
