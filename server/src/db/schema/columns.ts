import { customType } from "drizzle-orm/pg-core";

/** Millisecond precision makes a stored instant equal to the `Date` that a page cursor carries. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** A `time` column that is read as `HH:mm`. */
export const wallClockTime = customType<{ data: string; driverData: string }>({
  dataType: () => "time",
  fromDriver: (value) => value.slice(0, "HH:mm".length),
});
