import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { INSTANT } from "./columns.js";
import { documentTypeEnum } from "./documentTypes.js";
import { vendors } from "./vendors.js";

export const ownerTypeEnum = pgEnum("owner_type", ["vendor", "employee"]);

export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The owner itself, or the owning employee's vendor. */
    vendorId: uuid()
      .notNull()
      .references(() => vendors.id),
    ownerType: ownerTypeEnum().notNull(),
    ownerId: uuid().notNull(),
    type: documentTypeEnum().notNull(),
    filePath: text().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    pageCount: integer().notNull(),
    issuedOn: date(),
    expiresOn: date(),
    /** A liability policy's each-occurrence limit, in whole dollars. */
    eachOccurrenceAmount: bigint({ mode: "number" }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.type),
    index().on(table.vendorId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index().on(table.expiresOn, table.id),
    check("documents_date_order", sql`${table.expiresOn} > ${table.issuedOn}`),
  ],
);

export type OwnerType = (typeof ownerTypeEnum.enumValues)[number];
export type DocumentRow = typeof documents.$inferSelect;
