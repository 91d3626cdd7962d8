import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Chip } from "../../../components/Chip";
import { FieldFrame } from "../../../components/form/FieldFrame";
import { toggleValue } from "../../../components/Option";
import { Touchable } from "../../../components/Touchable";
import { WrapRow } from "../../../components/WrapRow";
import type { FieldBinding } from "../../../hooks/useForm";
import { useTheme } from "../../../theme/theme";
import { radius, sizes, spacing } from "../../../theme/tokens";
import { formatWeekday, WEEKDAYS } from "../../../utils/accessHours";
import { DAY_PRESETS } from "./accessWindowForm";

const PRESET_NAMES = ["weekdays", "weekends", "everyDay"] as const;

export function WeekdayField({
  value: days,
  onChange,
  error,
}: FieldBinding<number[]>): ReactElement {
  const { t } = useTranslation();
  const label = t("schedule.accessWindows.days");

  return (
    <FieldFrame label={label} error={error}>
      <WrapRow role="radiogroup" aria-label={label}>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`schedule.accessWindows.dayPresets.${name}`)}
            background="input"
            isSelected={hasSameDays(days, DAY_PRESETS[name])}
            onPress={() => onChange(DAY_PRESETS[name])}
          />
        ))}
      </WrapRow>
      <View style={styles.days}>
        {WEEKDAYS.map((day) => (
          <DayToggle
            key={day}
            day={day}
            isSelected={days.includes(day)}
            onPress={() => onChange(toggleValue(days, day))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface DayToggleProps {
  day: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayToggle({ day, isSelected, onPress }: DayToggleProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { backgroundColor: colors.input, borderColor: colors.input };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[styles.day, colorStyle]}
    >
      <AppText
        variant="badge"
        color={isSelected ? "accentText" : "textSecondary"}
        maxFontSizeMultiplier={1.2}
      >
        {formatWeekday(day)}
      </AppText>
    </Touchable>
  );
}

function hasSameDays(first: number[], second: number[]): boolean {
  return first.length === second.length && first.every((day) => second.includes(day));
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", gap: spacing.tight, marginTop: spacing.tight },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.iconTile,
  },
});
