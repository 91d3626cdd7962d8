// A calendar date is `YYYY-MM-DD` text. It has no time zone, so it is computed and formatted in UTC.
import { getDateFormatter } from "./dateFormatter";

export const DAY_MS = 24 * 60 * 60 * 1000;

const DATE_STYLES = {
  /** Jan 6, 2027 */
  full: { month: "short", day: "numeric", year: "numeric" },
  /** Jan 6 */
  monthDay: { month: "short", day: "numeric" },
  /** Wed, Jan 6 */
  weekdayMonthDay: { weekday: "short", month: "short", day: "numeric" },
  /** Wednesday, January 6 */
  long: { weekday: "long", month: "long", day: "numeric" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
  /** Wed */
  weekday: { weekday: "short" },
  /** 6 */
  day: { day: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(date: string, style: keyof typeof DATE_STYLES = "full"): string {
  return getDateFormatter({ ...DATE_STYLES[style], timeZone: "UTC" }).format(new Date(date));
}

/** The date in `timeZone` (default: the device's) at `instant`. */
export function getLocalDate(instant: string | number | Date, timeZone?: string): string {
  const options = { year: "numeric", month: "2-digit", day: "2-digit", timeZone } as const;
  const [month, day, year] = getDateFormatter(options, "en-US")
    .format(new Date(instant))
    .split("/");
  return `${year}-${month}-${day}`;
}

export function getToday(timeZone?: string): string {
  return getLocalDate(Date.now(), timeZone);
}

export function addDays(date: string, dayCount: number): string {
  return getLocalDate(Date.parse(date) + dayCount * DAY_MS, "UTC");
}

/** Negative when `toDate` is earlier than `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
