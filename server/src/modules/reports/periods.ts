import { Temporal } from "temporal-polyfill";
import type { SavedReportRow } from "../../db/schema/reports.js";
import { countDaysBetween } from "../../utils/zonedTime.js";

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** The period that is `periodOffset` periods after the one containing `referenceDate`. */
export interface PeriodSelector {
  referenceDate: string;
  periodOffset: number;
}

/** Returns null for period `realtime`. A custom range ignores `referenceDate` and moves by its length. */
export function getPeriodDates(
  { period, fromDate, toDate }: Pick<SavedReportRow, "period" | "fromDate" | "toDate">,
  { referenceDate, periodOffset }: PeriodSelector,
): DateRange | null {
  const date = Temporal.PlainDate.from(referenceDate);

  if (period === "weekly") {
    const monday = date.subtract({ days: date.dayOfWeek - 1 }).add({ weeks: periodOffset });
    return buildDateRange(monday, monday.daysInWeek);
  }
  if (period === "monthly") {
    const firstDay = date.with({ day: 1 }).add({ months: periodOffset });
    return buildDateRange(firstDay, firstDay.daysInMonth);
  }
  if (fromDate === null || toDate === null) return null;

  const dayCount = countDays({ fromDate, toDate });
  return buildDateRange(
    Temporal.PlainDate.from(fromDate).add({ days: dayCount * periodOffset }),
    dayCount,
  );
}

export function countDays({ fromDate, toDate }: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

export function listDates(range: DateRange): string[] {
  const firstDay = Temporal.PlainDate.from(range.fromDate);
  return Array.from({ length: countDays(range) }, (_value, days) =>
    firstDay.add({ days }).toString(),
  );
}

function buildDateRange(firstDay: Temporal.PlainDate, dayCount: number): DateRange {
  return { fromDate: firstDay.toString(), toDate: firstDay.add({ days: dayCount - 1 }).toString() };
}
