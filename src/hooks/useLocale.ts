import { useLocales } from "expo-localization";
import type { Locale } from "../api/generated";
import { LOCALES } from "../i18n/i18n";
import { useAppSelector } from "../redux/hooks";
import { selectLanguage } from "../redux/preferencesSlice";

/** The language chosen in Account, or else the first supported language of the device. */
export function useLocale(): Locale {
  const preference = useAppSelector(selectLanguage);
  const deviceLocales = useLocales();
  if (preference !== "system") return preference;

  return deviceLocales.map(({ languageCode }) => languageCode).find(isSupportedLocale) ?? "en";
}

function isSupportedLocale(languageCode: string | null): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}
