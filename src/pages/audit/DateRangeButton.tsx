import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { DateTimeField } from "../../components/form/DateTimeField";
import { IconButton } from "../../components/IconButton";
import { Sheet } from "../../components/sheets/Sheet";
import { useDisclosure } from "../../hooks/useDisclosure";
import { type FieldBinding, useForm } from "../../hooks/useForm";
import { lastDaySchema } from "../../utils/lastDaySchema";
import type { DateRange } from "./dateRange";

const validationSchema = object({ toDate: lastDaySchema });

export function DateRangeButton({ value, onChange }: FieldBinding<DateRange>): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();

  function applyDateRange(dateRange: DateRange): void {
    onChange(dateRange);
    sheet.close();
  }

  return (
    <>
      <IconButton
        icon={Calendar}
        label={t("audit.dates.title")}
        variant={value.fromDate || value.toDate ? "primary" : "surface"}
        onPress={sheet.open}
      />
      <Sheet control={sheet} title={t("audit.dates.title")}>
        <DateRangeForm value={value} onChange={applyDateRange} />
      </Sheet>
    </>
  );
}

function DateRangeForm({ value, onChange }: FieldBinding<DateRange>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { fromDate: value.fromDate ?? "", toDate: value.toDate ?? "" },
    validationSchema,
    onSubmit: ({ fromDate, toDate }) =>
      onChange({ fromDate: fromDate || undefined, toDate: toDate || undefined }),
  });

  return (
    <>
      {(["fromDate", "toDate"] as const).map((name) => (
        <DateTimeField
          key={name}
          {...form.bindField(name)}
          mode="date"
          label={t(`audit.dates.${name}`)}
          placeholder={t("audit.dates.any")}
          isClearable
        />
      ))}
      <Button label={t("audit.dates.apply")} onPress={form.submitForm} />
    </>
  );
}
