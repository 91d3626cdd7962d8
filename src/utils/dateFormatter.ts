import { i18n } from "../i18n/i18n";

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Cached, because constructing a formatter costs far more than using one. */
export function getDateFormatter(
  options: Intl.DateTimeFormatOptions,
  locale: string = i18n.language,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(cacheKey, formatter);
  return formatter;
}
