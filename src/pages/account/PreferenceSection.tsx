import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { ChipField } from "../../components/form/ChipField";
import type { Option } from "../../components/Option";
import { Section } from "../../components/Section";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import {
  type AppearancePreference,
  type LanguagePreference,
  selectAppearance,
  selectLanguage,
  setAppearance,
  setLanguage,
} from "../../redux/preferencesSlice";

const APPEARANCES: AppearancePreference[] = ["system", "light", "dark"];

/** Each language is named in itself, so that its speakers find it from any other. */
const LANGUAGE_OPTIONS: Option<LanguagePreference>[] = [
  { value: "en", label: "English" },
  { value: "es", label: "Español" },
];

export function PreferenceSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(selectAppearance);
  const language = useAppSelector(selectLanguage);

  return (
    <Section title={t("account.preferences.title")}>
      <Card>
        <ChipField
          label={t("account.preferences.appearance")}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`account.preferences.${value}`),
          }))}
          value={appearance}
          onChange={(value) => dispatch(setAppearance(value))}
        />
        <ChipField<LanguagePreference>
          label={t("account.preferences.language")}
          hint={t("account.preferences.languageHint")}
          options={[
            { value: "system", label: t("account.preferences.system") },
            ...LANGUAGE_OPTIONS,
          ]}
          value={language}
          onChange={(value) => dispatch(setLanguage(value))}
        />
      </Card>
    </Section>
  );
}
