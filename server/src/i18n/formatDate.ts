import type { Locale } from "../db/schema/users.js";

/** Formats a `YYYY-MM-DD` date as, for example, `Jan 6, 2027`. */
export function formatDate(date: string, locale: Locale): string {
  return new Date(date).toLocaleDateString(locale, { dateStyle: "medium", timeZone: "UTC" });
}
