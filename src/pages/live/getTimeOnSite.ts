import type { Visit } from "../../api/generated";

/** The time from the grant until the check-out, or until `currentTime` while the visit is open. */
export function getTimeOnSite(
  { requestedAt, decidedAt, checkOutAt }: Visit,
  currentTime: number,
): { hours: number; minutes: number } {
  const endTime = checkOutAt ? Date.parse(checkOutAt) : currentTime;
  const totalMinutes = Math.max(
    Math.floor((endTime - Date.parse(decidedAt ?? requestedAt)) / 60_000),
    0,
  );
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
