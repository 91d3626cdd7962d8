import type { Locale } from "../db/schema/users.js";
import { type Catalog, englishCatalog } from "./en/index.js";
import { spanishCatalog } from "./es/index.js";

const CATALOGS: Record<Locale, Catalog> = { en: englishCatalog, es: spanishCatalog };

export function getCatalog(locale: Locale): Catalog {
  return CATALOGS[locale];
}
