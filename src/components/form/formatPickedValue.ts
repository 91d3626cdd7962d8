import { formatWallClockTime } from "../../utils/accessHours";
import { formatDate } from "../../utils/calendarDates";
import type { DateTimeTriggerProps } from "./DateTimeTriggerProps";

export function formatPickedValue(mode: DateTimeTriggerProps["mode"], value: string): string {
  if (value === "") return "";
  return mode === "date" ? formatDate(value) : formatWallClockTime(value);
}
