import { DAY_MS, formatDate, getLocalDate, getToday } from "./calendarDates";
import { formatDateTime, formatTimeRange } from "./instants";

/** "9:30 – 11:00 AM" today; otherwise with its start date, and from 24 hours on with both dates. */
export function formatBookingTime(
  { start, end }: { start: string; end: string },
  timezone: string,
): string {
  if (Date.parse(end) - Date.parse(start) >= DAY_MS) {
    return `${formatDateTime(start, timezone)} – ${formatDateTime(end, timezone)}`;
  }

  const startDate = getLocalDate(start, timezone);
  const timeRange = formatTimeRange(start, end, timezone);
  return startDate === getToday(timezone)
    ? timeRange
    : `${formatDate(startDate, "monthDay")}, ${timeRange}`;
}
