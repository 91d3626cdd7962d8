import { getDateFormatter } from "./dateFormatter";
import { formatTime } from "./instants";

/** An axis label for a full hour: "9 AM", or "9:00" in a language with a 24-hour clock. */
export function formatHour(instant: string | number, timeZone: string): string {
  const text = getDateFormatter({ hour: "numeric", timeZone }).format(new Date(instant));
  return /^\d+$/.test(text) ? formatTime(instant, timeZone) : text;
}
