import Moon from "iconsax-react-nativejs/dist/esm/Moon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/Banner";
import { Card } from "../../../components/Card";
import { Columns } from "../../../components/Columns";
import { DateTimeField } from "../../../components/form/DateTimeField";
import { SwitchRow } from "../../../components/form/SwitchRow";
import type { Form } from "../../../hooks/useForm";
import { spacing } from "../../../theme/tokens";
import { formatWallClockTime, formatWeekday, isAllDay, WEEKDAYS } from "../../../utils/accessHours";
import type { AccessWindowFormValues } from "./accessWindowForm";
import { ALL_DAY_HOURS, DEFAULT_HOURS, isOvernight } from "./dailyHours";
import { WeekdayField } from "./WeekdayField";

export function HoursCard({ form }: { form: Form<AccessWindowFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { values } = form;
  const firstDay = WEEKDAYS.find((day) => values.days.includes(day));

  return (
    <Card>
      <WeekdayField {...form.bindField("days")} />
      <View style={styles.switchRow}>
        <SwitchRow
          label={t("common.allDay")}
          value={isAllDay(values)}
          onChange={(isOn) =>
            form.setValues({ ...values, ...(isOn ? ALL_DAY_HOURS : DEFAULT_HOURS) })
          }
        />
      </View>
      {!isAllDay(values) && (
        <Columns>
          <DateTimeField
            {...form.bindField("startTime")}
            mode="time"
            label={t("schedule.startTime")}
          />
          <DateTimeField {...form.bindField("endTime")} mode="time" label={t("schedule.endTime")} />
        </Columns>
      )}
      {isOvernight(values) && firstDay !== undefined && (
        <Banner
          tone="accent"
          icon={Moon}
          title={t("schedule.accessWindows.overnightTitle")}
          message={t("schedule.accessWindows.overnightMessage", {
            startDay: formatWeekday(firstDay),
            startTime: formatWallClockTime(values.startTime),
            endDay: formatWeekday(firstDay + 1),
            endTime: formatWallClockTime(values.endTime),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginVertical: -spacing.gap },
});
