import { Temporal } from "temporal-polyfill";
import { z } from "zod";
import { InvalidFieldError } from "../errors.js";
import { dateSchema, timeSchema } from "../schemas.js";

/** Half-open: `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** A wall-clock time in a request. `resolveLocalDateTime` converts it to an instant. */
export const localDateTimeSchema = z
  .string()
  .refine(isLocalDateTime, "must be a valid YYYY-MM-DDTHH:mm")
  .describe("YYYY-MM-DDTHH:mm in facility time");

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

/** Calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return Temporal.PlainDate.from(startDate).until(endDate).days;
}

/** The wall-clock time, as `YYYY-MM-DDTHH:mm`, that `timezone` has at `instant`. */
export function getLocalDateTime(instant: Date, timezone: string): string {
  return toZonedDateTime(instant, timezone).toPlainDateTime().toString({ smallestUnit: "minute" });
}

/**
 * Converts the input field `fieldName` to an instant. A time that a daylight-saving change skips is
 * refused; a time that it repeats means its first occurrence.
 */
export function resolveLocalDateTime(
  fieldName: string,
  localDateTime: string,
  timezone: string,
): Date {
  const zonedDateTime = Temporal.PlainDateTime.from(localDateTime).toZonedDateTime(timezone);
  if (!zonedDateTime.toPlainDateTime().equals(localDateTime)) {
    throw new InvalidFieldError(
      fieldName,
      `${localDateTime} does not exist in ${timezone}`,
      "nonexistent_local_time",
    );
  }
  return toDate(zonedDateTime);
}

/** The instants that belong to the calendar date `date` in `timezone`. */
export function getDayRange(date: string, timezone: string): TimeRange {
  const day = Temporal.PlainDate.from(date);
  return {
    start: toDate(day.toZonedDateTime(timezone)),
    end: toDate(day.add({ days: 1 }).toZonedDateTime(timezone)),
  };
}

function isLocalDateTime(text: string): boolean {
  const [date, time, ...extraParts] = text.split("T");
  return (
    extraParts.length === 0 &&
    dateSchema.safeParse(date).success &&
    timeSchema.safeParse(time).success
  );
}
