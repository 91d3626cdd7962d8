import { Temporal } from "temporal-polyfill";
import type { ReportPeriod, SavedReportRow } from "../../db/schema/reports.js";
import { toDate, toZonedDateTime } from "../../utils/zonedTime.js";

/** In facility time. */
export const DELIVERY_HOUR = 6;

/** The date of the first delivery after `currentTime`; null for a report without a schedule. */
export function getNextRunDate(
  { period, recipients }: Pick<SavedReportRow, "period" | "recipients">,
  timezone: string,
  currentTime: Date,
): string | null {
  if (period === "custom" || recipients.length === 0) return null;

  const localTime = toZonedDateTime(currentTime, timezone).toPlainDateTime();
  const lastDueDate = localTime.subtract({ hours: DELIVERY_HOUR }).toPlainDate().toString();
  return getFollowingRunDate(period, lastDueDate);
}

/** The dates of the deliveries that are due at `currentTime`: several after a long downtime. */
export function listDueRunDates(
  { period, nextRunDate }: Pick<SavedReportRow, "period" | "nextRunDate">,
  timezone: string,
  currentTime: Date,
): string[] {
  const dueDates: string[] = [];
  let runDate = nextRunDate;
  while (runDate !== null && getRunInstant(runDate, timezone) <= currentTime) {
    dueDates.push(runDate);
    runDate = getFollowingRunDate(period, runDate);
  }
  // A real-time report shows the present, so its missed deliveries would be identical.
  return period === "realtime" ? dueDates.slice(-1) : dueDates;
}

export function getRunInstant(runDate: string, timeZone: string): Date {
  return toDate(
    Temporal.PlainDate.from(runDate).toZonedDateTime({
      timeZone,
      plainTime: { hour: DELIVERY_HOUR },
    }),
  );
}

function getFollowingRunDate(period: ReportPeriod, afterDate: string): string {
  const date = Temporal.PlainDate.from(afterDate);
  if (period === "weekly")
    return date.add({ days: date.daysInWeek - date.dayOfWeek + 1 }).toString();
  if (period === "monthly") return date.with({ day: 1 }).add({ months: 1 }).toString();
  return date.add({ days: 1 }).toString();
}
