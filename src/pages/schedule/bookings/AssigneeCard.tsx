import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { EmployeeSelectField } from "../../../components/employees/EmployeeSelectField";
import { ChipField } from "../../../components/form/ChipField";
import type { Form } from "../../../hooks/useForm";
import { VendorGroupFields } from "../VendorGroupFields";
import { ASSIGNEE_TYPES, type BookingFormValues } from "./bookingForm";

export function AssigneeCard({ form }: { form: Form<BookingFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { assigneeType } = form.values;

  return (
    <Card>
      <ChipField
        {...form.bindField("assigneeType")}
        label={t("schedule.bookings.assignee")}
        options={ASSIGNEE_TYPES.map((type) => ({
          value: type,
          label: t(`schedule.bookings.assigneeTypes.${type}`),
        }))}
      />
      {assigneeType === "employee" && (
        <EmployeeSelectField
          {...form.bindField("employeeId")}
          label={t("schedule.bookings.assigneeTypes.employee")}
        />
      )}
      {assigneeType === "group" && <VendorGroupFields form={form} />}
      <AppText variant="secondary" color="textSecondary">
        {assigneeType === "facility"
          ? t("schedule.bookings.holdHint")
          : t("schedule.bookings.assigneeHint")}
      </AppText>
    </Card>
  );
}
