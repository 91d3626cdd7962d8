import { i18n } from "../i18n/i18n";
import { countDaysBetween, formatDate, getLocalDate, getToday } from "./calendarDates";
import { getDateFormatter } from "./dateFormatter";

/** ISO 8601 text or epoch milliseconds. */
type Instant = string | number;

/** 9:41 AM. An undefined `timeZone` means the device's. `options` adds further parts. */
export function formatTime(
  instant: Instant,
  timeZone: string | undefined,
  options?: Pick<Intl.DateTimeFormatOptions, "second" | "timeZoneName">,
): string {
  const formatter = getDateFormatter({ hour: "numeric", minute: "2-digit", timeZone, ...options });
  // On a 24-hour clock, Hermes for Android numbers the hour after midnight 24.
  return formatter.format(new Date(instant)).replace(/^24:/, "0:");
}

/** 9:41 AM Eastern Standard Time */
export function formatZoneTime(instant: Instant, timeZone: string): string {
  return formatTime(instant, timeZone, { timeZoneName: "long" });
}

/** Jan 6, 9:41 AM */
export function formatDateTime(instant: Instant, timeZone: string | undefined): string {
  return `${formatDate(getLocalDate(instant, timeZone), "monthDay")}, ${formatTime(instant, timeZone)}`;
}

/** The time alone for today; otherwise with its day, as in "Yesterday, 9:41 AM". */
export function formatRecentTime(instant: Instant, timeZone: string | undefined): string {
  const elapsedDays = countDaysBetween(getLocalDate(instant, timeZone), getToday(timeZone));
  if (elapsedDays === 0) return formatTime(instant, timeZone);
  if (elapsedDays === 1) return `${i18n.t("common.yesterday")}, ${formatTime(instant, timeZone)}`;
  return formatDateTime(instant, timeZone);
}

/** 9:30 – 11:00 AM */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const startText = formatTime(start, timeZone);
  const endText = formatTime(end, timeZone);
  const [startDigits, startDayPeriod] = startText.split(/\s/);
  const isSameDay = getLocalDate(start, timeZone) === getLocalDate(end, timeZone);
  const hasSameDayPeriod = isSameDay && startDayPeriod && endText.endsWith(startDayPeriod);
  return `${hasSameDayPeriod ? startDigits : startText} – ${endText}`;
}
