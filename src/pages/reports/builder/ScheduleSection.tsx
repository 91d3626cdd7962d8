import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { EmailField } from "../../../components/form/TextField";
import { Section } from "../../../components/Section";
import type { Form } from "../../../hooks/useForm";
import type { ReportFormValues } from "./reportForm";

export function ScheduleSection({ form }: { form: Form<ReportFormValues> }): ReactElement | null {
  const { t } = useTranslation();
  const { period } = form.values;
  if (period === "custom") return null;

  return (
    <Section title={t("reports.builder.schedule")}>
      <Card>
        <AppText>{t(`reports.builder.scheduleHints.${period}`)}</AppText>
        <EmailField
          {...form.bindField("recipients")}
          label={t("reports.email.recipients")}
          hint={t("reports.email.recipientsHint")}
          placeholder={t("reports.builder.recipientsPlaceholder")}
        />
      </Card>
    </Section>
  );
}
