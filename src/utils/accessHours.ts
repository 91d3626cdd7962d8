import { i18n } from "../i18n/i18n";
import { addDays, formatDate } from "./calendarDates";
import { formatTime } from "./instants";

/** Weekday numbers (0 is Sunday) in display order. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const REFERENCE_SUNDAY = "2023-01-01";

interface DailyHours {
  startTime: string;
  endTime: string;
}

/** Formats `HH:mm` as, for example, 7:00 AM. */
export function formatWallClockTime(time: string): string {
  return formatTime(`${REFERENCE_SUNDAY}T${time}:00Z`, "UTC");
}

/** 7:00 AM – 3:00 PM */
export function formatDailyHours({ startTime, endTime }: DailyHours): string {
  if (isAllDay({ startTime, endTime })) return i18n.t("common.allDay");
  return `${formatWallClockTime(startTime)} – ${formatWallClockTime(endTime)}`;
}

export function formatWeekday(day: number): string {
  return formatDate(addDays(REFERENCE_SUNDAY, day), "weekday");
}

/** "Every day", "Mon – Fri" or "Mon, Wed". */
export function formatWeekdays(days: number[]): string {
  const orderedDays = WEEKDAYS.filter((day) => days.includes(day));
  if (orderedDays.length === WEEKDAYS.length) return i18n.t("common.everyDay");

  const names = orderedDays.map(formatWeekday);
  const isConsecutive = WEEKDAYS.join("").includes(orderedDays.join(""));
  return isConsecutive && names.length > 2 ? `${names[0]} – ${names.at(-1)}` : names.join(", ");
}

/** Mon – Fri, 7:00 AM – 3:00 PM */
export function formatAccessHours(accessWindow: DailyHours & { days: number[] }): string {
  const hours = formatDailyHours(accessWindow);
  return `${formatWeekdays(accessWindow.days)}, ${isAllDay(accessWindow) ? hours.toLowerCase() : hours}`;
}

export function isAllDay({ startTime, endTime }: DailyHours): boolean {
  return startTime === "00:00" && endTime === "00:00";
}
