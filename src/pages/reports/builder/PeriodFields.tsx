import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ReportPeriod } from "../../../api/generated";
import { ChipField } from "../../../components/form/ChipField";
import { DateTimeField } from "../../../components/form/DateTimeField";
import type { Form } from "../../../hooks/useForm";
import type { ReportFormValues } from "./reportForm";

const DATE_RANGE_PERIODS: ReportPeriod[] = ["weekly", "monthly", "custom"];

/** The type Live is the period `realtime`, so both fields edit `period`. */
export function PeriodFields({ form }: { form: Form<ReportFormValues> }): ReactElement {
  const { t } = useTranslation();
  const periodField = form.bindField("period");
  const isLive = periodField.value === "realtime";
  const hint = t(`reports.builder.periodHints.${periodField.value}`);

  return (
    <>
      <ChipField<ReportPeriod>
        {...periodField}
        label={t("reports.builder.type")}
        hint={isLive ? hint : undefined}
        options={[
          { value: "realtime", label: t("reports.builder.live") },
          { value: isLive ? "weekly" : periodField.value, label: t("reports.builder.dateRange") },
        ]}
      />
      {!isLive && (
        <ChipField
          {...periodField}
          label={t("reports.builder.period")}
          hint={hint}
          options={DATE_RANGE_PERIODS.map((value) => ({
            value,
            label: t(`reports.periods.${value}`),
          }))}
        />
      )}
      {periodField.value === "custom" && (
        <>
          <DateTimeField
            {...form.bindField("fromDate")}
            mode="date"
            label={t("reports.builder.fromDate")}
          />
          <DateTimeField
            {...form.bindField("toDate")}
            mode="date"
            label={t("reports.builder.toDate")}
          />
        </>
      )}
    </>
  );
}
