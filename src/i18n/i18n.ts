// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { type Catalog, englishCatalog } from "./en";
import { spanishCatalog } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}

export const LOCALES = ["en", "es"] as const;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: englishCatalog }, es: { translation: spanishCatalog } },
  initAsync: false,
  // React Native renders text literally. HTML for printing is escaped with escapeHtml.
  interpolation: { escapeValue: false },
});
