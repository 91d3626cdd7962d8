import type { Locale } from "../../db/schema/users.js";

interface TimeZone {
  id: string;
  city: string;
  name: string;
}

/** Intl reports these zones by obsolete IDs, which users do not know and PostgreSQL may lack. */
const CURRENT_IDS: Record<string, string> = {
  "Africa/Asmera": "Africa/Asmara",
  "America/Buenos_Aires": "America/Argentina/Buenos_Aires",
  "America/Catamarca": "America/Argentina/Catamarca",
  "America/Coral_Harbour": "America/Atikokan",
  "America/Cordoba": "America/Argentina/Cordoba",
  "America/Godthab": "America/Nuuk",
  "America/Indianapolis": "America/Indiana/Indianapolis",
  "America/Jujuy": "America/Argentina/Jujuy",
  "America/Louisville": "America/Kentucky/Louisville",
  "America/Mendoza": "America/Argentina/Mendoza",
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Atlantic/Faeroe": "Atlantic/Faroe",
  "Europe/Kiev": "Europe/Kyiv",
  "Pacific/Enderbury": "Pacific/Kanton",
  "Pacific/Ponape": "Pacific/Pohnpei",
  "Pacific/Truk": "Pacific/Chuuk",
};

/** Naming every zone blocks the event loop noticeably, so it is done once per locale. */
const timeZonesByLocale = new Map<Locale, TimeZone[]>();

/** Returns the current IANA ID for any spelling of a zone; undefined for any other text. */
export function findTimeZoneId(text: string): string | undefined {
  // Intl also accepts fixed offsets and ambiguous abbreviations such as IST.
  if (!/\/|^(UTC|GMT)$/i.test(text)) return undefined;
  try {
    const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions();
    return CURRENT_IDS[timeZone] ?? timeZone;
  } catch {
    return undefined;
  }
}

export function listTimeZones(locale: Locale, currentTime: Date): TimeZone[] {
  const timeZones =
    timeZonesByLocale.get(locale) ??
    [...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])]
      .map((id) => describeTimeZone(CURRENT_IDS[id] ?? id, locale, currentTime))
      .sort((first, second) => first.city.localeCompare(second.city));
  timeZonesByLocale.set(locale, timeZones);
  return timeZones;
}

function describeTimeZone(id: string, locale: Locale, currentTime: Date): TimeZone {
  const city = id.slice(id.lastIndexOf("/") + 1).replaceAll("_", " ");
  const formatter = new Intl.DateTimeFormat(locale, { timeZone: id, timeZoneName: "longGeneric" });
  const namePart = formatter.formatToParts(currentTime).find(({ type }) => type === "timeZoneName");
  return { id, city, name: namePart?.value ?? city };
}
