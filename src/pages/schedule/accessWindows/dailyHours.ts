import type { AccessWindow } from "../../../api/generated";

type DailyHours = Pick<AccessWindow, "startTime" | "endTime">;

const MIDNIGHT = "00:00";

export const ALL_DAY_HOURS: DailyHours = { startTime: MIDNIGHT, endTime: MIDNIGHT };
export const DEFAULT_HOURS: DailyHours = { startTime: "08:00", endTime: "17:00" };

/** True when the hours continue past midnight. */
export function isOvernight({ startTime, endTime }: DailyHours): boolean {
  return endTime > MIDNIGHT && endTime <= startTime;
}
