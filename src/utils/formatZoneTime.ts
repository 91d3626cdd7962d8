import { getDateFormatter } from "./dateFormatter";

/** 9:41 AM Eastern Standard Time */
export function formatZoneTime(instant: number, timeZone: string): string {
  const options = { hour: "numeric", minute: "2-digit", timeZoneName: "long", timeZone } as const;
  return getDateFormatter(options).format(instant);
}
