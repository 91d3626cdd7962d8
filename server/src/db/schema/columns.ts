import { type SQL, sql } from "drizzle-orm";
import {
  customType,
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
  type PgColumn,
} from "drizzle-orm/pg-core";

/** Millisecond precision makes a stored instant equal to the `Date` that a page cursor carries. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** A `time` column that is read as `HH:mm`. */
export const wallClockTime = customType<{ data: string; driverData: string }>({
  dataType: () => "time",
  fromDriver: (value) => value.slice(0, "HH:mm".length),
});

/** Indexes only the display names that are email addresses, which account deletion must find. */
export function buildEmailNameIndex(nameColumn: ExtraConfigColumn): IndexBuilder {
  return index().on(nameColumn).where(buildEmailPattern(nameColumn));
}

/** Matches `email` through the index of `buildEmailNameIndex`. */
export function buildEmailNameCondition(nameColumn: PgColumn, email: string): SQL {
  return sql`(${nameColumn} = ${email} and ${buildEmailPattern(nameColumn)})`;
}

function buildEmailPattern(nameColumn: PgColumn): SQL {
  return sql`${nameColumn} like '%@%'`;
}
