import { asc, desc, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";
import { InvalidFieldError } from "../errors.js";
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  type PageQuery,
  textSchema,
} from "../schemas.js";

/** The order of a keyset-paginated list. `idColumn` breaks ties in `sortColumn`. */
export interface PageOrder {
  sortColumn: PgColumn;
  idColumn: PgColumn;
  direction: "asc" | "desc";
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type SortValue = string | number | Date;

const UUID_LENGTH = 36;

export function buildOrderBy({ sortColumn, idColumn, direction }: PageOrder): SQL[] {
  return [sortColumn, idColumn].map(direction === "asc" ? asc : desc);
}

/** Selects the rows that follow `cursor`; undefined on the first page. */
export function buildCursorCondition(
  order: PageOrder,
  cursor: string | undefined,
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const { id, sortValue } = decodeCursor(cursor, order.sortColumn);
  const operator = order.direction === "asc" ? sql`>` : sql`<`;
  return sql`(${order.sortColumn}, ${order.idColumn}) ${operator} (${sortValue}, ${id})`;
}

/** `rows` must be fetched with `limit + 1`: the extra row shows that another page exists. */
export function buildPage<Row extends { id: string }>(
  rows: Row[],
  { limit }: PageQuery,
  getSortValue: (row: Row) => SortValue,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(lastItem.id, getSortValue(lastItem)) : null,
  };
}

function encodeCursor(id: string, sortValue: SortValue): string {
  const sortText = sortValue instanceof Date ? sortValue.toISOString() : String(sortValue);
  return Buffer.from(id + sortText).toString("base64url");
}

function decodeCursor(cursor: string, sortColumn: PgColumn): { id: string; sortValue: SortValue } {
  const text = Buffer.from(cursor, "base64url").toString();
  const result = z
    .object({ id: idSchema, sortValue: getSortValueSchema(sortColumn) })
    .safeParse({ id: text.slice(0, UUID_LENGTH), sortValue: text.slice(UUID_LENGTH) });
  if (!result.success) throw new InvalidFieldError("cursor", "must be a nextCursor of this list");
  return result.data;
}

function getSortValueSchema(sortColumn: PgColumn): z.ZodType<SortValue> {
  if (sortColumn.dataType === "date") return instantInputSchema;
  if (sortColumn.dataType === "number") return z.coerce.number().int();
  return sortColumn.getSQLType() === "date" ? dateSchema : textSchema;
}
