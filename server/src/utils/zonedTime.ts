import { Temporal } from "temporal-polyfill";

export function toZonedDateTime(instant: Date, timezone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(timezone);
}

export function toDate(zonedDateTime: Temporal.ZonedDateTime): Date {
  return new Date(zonedDateTime.epochMilliseconds);
}

/** The calendar date, as `YYYY-MM-DD`, that `timezone` has at `instant`. */
export function getLocalDate(instant: Date, timezone: string): string {
  return toZonedDateTime(instant, timezone).toPlainDate().toString();
}

/** Calendar days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return Temporal.PlainDate.from(fromDate).until(toDate).days;
}
