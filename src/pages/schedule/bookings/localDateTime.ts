// A local date-time is `YYYY-MM-DDTHH:mm` text in facility time. It is computed as if it were UTC.
import { getLocalDate } from "../../../utils/calendarDates";
import { getDateFormatter } from "../../../utils/dateFormatter";

export const MINUTE_MS = 60 * 1000;

export function getLocalDateTime(instant: number, timeZone: string): string {
  const formatter = getDateFormatter({ hour: "2-digit", minute: "2-digit", timeZone }, "en-GB");
  // Hermes on Android writes the hour after midnight as 24.
  const time = formatter.format(instant).replace(/^24/, "00");
  return `${getLocalDate(instant, timeZone)}T${time}`;
}

export function splitLocalDateTime(localDateTime: string): { date: string; time: string } {
  const [date = "", time = ""] = localDateTime.split("T");
  return { date, time };
}

/** Wall-clock minutes since the start of `date`; negative on an earlier day. */
export function getMinuteOffset(date: string, localDateTime: string): number {
  return (Date.parse(`${localDateTime}:00Z`) - Date.parse(date)) / MINUTE_MS;
}

export function buildLocalDateTime(date: string, minuteOffset: number): string {
  const isoText = new Date(Date.parse(date) + minuteOffset * MINUTE_MS).toISOString();
  return isoText.slice(0, "YYYY-MM-DDTHH:mm".length);
}
