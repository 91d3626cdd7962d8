import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { DateTimeTrigger } from "../../../components/form/DateTimeTrigger";
import { IconButton } from "../../../components/IconButton";
import { sizes, spacing } from "../../../theme/tokens";
import { addDays, formatDate } from "../../../utils/calendarDates";

interface DayStepperProps {
  date: string;
  /** Also the earliest date that can be chosen. */
  today: string;
  onChange: (date: string) => void;
}

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ArrowLeft2}
        label={t("vendorHome.readiness.previousDay")}
        isDisabled={date <= today}
        onPress={() => onChange(addDays(date, -1))}
      />
      <View style={styles.trigger}>
        <DateTimeTrigger
          mode="date"
          label={t("vendorHome.readiness.chooseDate")}
          value={date}
          onChange={(pickedDate) => onChange(pickedDate > today ? pickedDate : today)}
        >
          <View style={styles.date}>
            <AppIcon icon={Calendar} color="accentText" size={18} />
            <AppText variant="rowTitle" isCentered style={styles.dateText}>
              {date === today
                ? `${t("common.today")}, ${formatDate(date, "monthDay")}`
                : formatDate(date, "weekdayMonthDay")}
            </AppText>
          </View>
        </DateTimeTrigger>
      </View>
      <IconButton
        icon={ArrowRight2}
        label={t("vendorHome.readiness.nextDay")}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.gap,
    paddingVertical: spacing.tight,
  },
  trigger: { flex: 1 },
  date: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
  },
  dateText: { flexShrink: 1 },
});
