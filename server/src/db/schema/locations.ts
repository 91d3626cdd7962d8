import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { facilities } from "./facilities.js";

export const resourceKindEnum = pgEnum("resource_kind", ["dock", "elevator"]);

export const locations = pgTable(
  "locations",
  {
    id: uuid().primaryKey().defaultRandom(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    name: text().notNull(),
    qrToken: text().notNull().unique("locations_qr_token_unique"),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull().default(150),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.facilityId, table.name),
    check("locations_radius_range", sql`${table.radiusM} between 50 and 2000`),
  ],
);

export const resources = pgTable(
  "resources",
  {
    id: uuid().primaryKey().defaultRandom(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    kind: resourceKindEnum().notNull(),
    label: text().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [index().on(table.locationId)],
);

export type ResourceKind = (typeof resourceKindEnum.enumValues)[number];
export type LocationRow = typeof locations.$inferSelect;
export type ResourceRow = typeof resources.$inferSelect;
