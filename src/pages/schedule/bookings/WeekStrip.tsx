import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Touchable } from "../../../components/Touchable";
import type { ColorName } from "../../../theme/palettes";
import { useTheme } from "../../../theme/theme";
import { radius, spacing } from "../../../theme/tokens";
import { WEEKDAYS } from "../../../utils/accessHours";
import { addDays, formatDate } from "../../../utils/calendarDates";
import { MAX_FONT_SCALE } from "./timelineLayout";

const DAY_COLORS = {
  selected: { background: "primary", weekday: "onPrimary", day: "onPrimary" },
  today: { background: "accentTint", weekday: "accentText", day: "accentText" },
  other: { background: "surface", weekday: "textSecondary", day: "text" },
} satisfies Record<string, Record<string, ColorName>>;

interface WeekStripProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

export function WeekStrip(props: WeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { selectedDate, today, onSelect } = props;
  const selectedIndex = WEEKDAYS.indexOf(new Date(selectedDate).getUTCDay());
  const dates = WEEKDAYS.map((_day, index) => addDays(selectedDate, index - selectedIndex));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.month}
        >
          {formatDate(selectedDate, "monthYear")}
        </AppText>
        {selectedDate !== today && (
          <Button
            label={t("common.today")}
            variant="text"
            isCompact
            onPress={() => onSelect(today)}
            style={styles.todayButton}
          />
        )}
        <IconButton
          icon={ArrowLeft2}
          label={t("schedule.bookings.previousWeek")}
          onPress={() => onSelect(addDays(selectedDate, -WEEKDAYS.length))}
        />
        <IconButton
          icon={ArrowRight2}
          label={t("schedule.bookings.nextWeek")}
          onPress={() => onSelect(addDays(selectedDate, WEEKDAYS.length))}
        />
      </View>
      <View role="radiogroup" aria-label={t("schedule.bookings.date")} style={styles.row}>
        {dates.map((date) => (
          <DayButton key={date} date={date} {...props} />
        ))}
      </View>
    </Card>
  );
}

function DayButton({
  date,
  selectedDate,
  today,
  onSelect,
}: WeekStripProps & { date: string }): ReactElement {
  const { colors } = useTheme();
  const unselectedColors = date === today ? DAY_COLORS.today : DAY_COLORS.other;
  const dayColors = date === selectedDate ? DAY_COLORS.selected : unselectedColors;

  return (
    <Touchable
      role="radio"
      aria-checked={date === selectedDate}
      aria-label={formatDate(date, "long")}
      onPress={() => onSelect(date)}
      style={[styles.day, { backgroundColor: colors[dayColors.background] }]}
    >
      <AppText variant="secondary" color={dayColors.weekday} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, "weekday")}
      </AppText>
      <AppText variant="button" color={dayColors.day} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, "day")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.small, paddingTop: 0 },
  row: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, paddingLeft: spacing.gap },
  todayButton: { paddingHorizontal: spacing.small },
  day: { flex: 1, alignItems: "center", paddingVertical: 6, borderRadius: radius.control },
});
