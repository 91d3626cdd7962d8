import type { Temporal } from "temporal-polyfill";
import type { AccessFailure, MatchedHours } from "../../db/schema/visits.js";
import { toZonedDateTime } from "../../utils/zonedTime.js";
import type { AccessFacts, OverrideFact, WindowFact } from "./AccessFacts.js";

/** The window, or else the override, that covers `instant` at `locationId`; null when none does. */
export function matchAccessHours(
  { timezone, windows, overrides }: Pick<AccessFacts, "timezone" | "windows" | "overrides">,
  locationId: string,
  instant: Date,
): MatchedHours | null {
  const localDateTime = toZonedDateTime(instant, timezone).toPlainDateTime();
  const window = windows.find(
    (candidate) => candidate.locationId === locationId && isInWindow(candidate, localDateTime),
  );
  if (window) return { startTime: window.startTime, endTime: window.endTime, isOverride: false };

  const override = overrides.find(
    (candidate) =>
      candidate.locationId === locationId && candidate.start <= instant && instant < candidate.end,
  );
  return override ? getOverrideHours(override, timezone) : null;
}

export function isWindowStartDate(window: WindowFact, date: string): boolean {
  return isWindowInEffect(window, date) && window.days.includes(new Date(date).getUTCDay());
}

function isOvernightWindow({ startTime, endTime }: WindowFact): boolean {
  return endTime <= startTime;
}

export function getOverrideHours({ start, end }: OverrideFact, timezone: string): MatchedHours {
  return {
    startTime: formatWallClockTime(toZonedDateTime(start, timezone).toPlainTime()),
    endTime: formatWallClockTime(toZonedDateTime(end, timezone).toPlainTime()),
    isOverride: true,
  };
}

export function buildWindowFailure(windows: WindowFact[], date: string): AccessFailure {
  return {
    code: "outside_access_window",
    allowedHours: windows
      .filter(({ toDate }) => toDate === null || date <= toDate)
      .map((window) => {
        const { days, startTime, endTime, fromDate } = window;
        return { days, startTime, endTime, ...(isWindowUpcoming(window, date) && { fromDate }) };
      }),
  };
}

/** On its `fromDate`, an overnight window does not cover the hours before `endTime` yet. */
function isWindowUpcoming(window: WindowFact, date: string): boolean {
  return isOvernightWindow(window) ? date <= window.fromDate : date < window.fromDate;
}

function isInWindow(window: WindowFact, localDateTime: Temporal.PlainDateTime): boolean {
  const time = formatWallClockTime(localDateTime.toPlainTime());
  const date = localDateTime.toPlainDate();
  const isOvernight = isOvernightWindow(window);

  if (time >= window.startTime) {
    return (isOvernight || time < window.endTime) && isWindowStartDate(window, date.toString());
  }
  const previousDate = date.subtract({ days: 1 }).toString();
  return isOvernight && time < window.endTime && isWindowStartDate(window, previousDate);
}

function isWindowInEffect({ fromDate, toDate }: WindowFact, date: string): boolean {
  return fromDate <= date && (toDate === null || date <= toDate);
}

function formatWallClockTime(time: Temporal.PlainTime): string {
  return time.toString({ smallestUnit: "minute" });
}
