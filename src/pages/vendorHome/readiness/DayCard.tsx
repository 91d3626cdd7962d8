import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { VendorFacility } from "../../../api/generated";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { RowGroup } from "../../../components/RowGroup";
import { toneIcons } from "../../../components/toneIcons";
import { toneColors } from "../../../theme/palettes";
import { spacing } from "../../../theme/tokens";
import { getToday } from "../../../utils/calendarDates";
import { ReadinessRing } from "../ReadinessRing";
import type { ReadinessCounts } from "../readinessTotals";
import { AccessHoursRow } from "./AccessHoursRow";
import { DayStepper } from "./DayStepper";

const COUNT_TONES = [
  ["clearedCount", "success"],
  ["blockedCount", "danger"],
  ["unscheduledCount", "neutral"],
] as const;

interface DayCardProps {
  facility: VendorFacility;
  /** Undefined while loading. */
  counts: ReadinessCounts | undefined;
  /** Undefined means today. */
  date: string | undefined;
  onDateChange: (date: string | undefined) => void;
}

export function DayCard({ facility, counts, date, onDateChange }: DayCardProps): ReactElement {
  const today = getToday(facility.timezone);

  return (
    <Card style={styles.card}>
      <RowGroup isPlain>
        <DayStepper
          date={date ?? today}
          today={today}
          onChange={(chosenDate) => onDateChange(chosenDate === today ? undefined : chosenDate)}
        />
        {counts?.employeeCount !== 0 && (
          <View style={styles.summary}>{counts && <CountSummary counts={counts} />}</View>
        )}
        <AccessHoursRow facility={facility} />
      </RowGroup>
    </Card>
  );
}

function CountSummary({ counts }: { counts: ReadinessCounts }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ReadinessRing counts={counts} />
      <View style={styles.legend}>
        {COUNT_TONES.map(([countName, tone]) => (
          <View key={countName} style={styles.legendLine}>
            <AppIcon
              icon={toneIcons[tone]}
              color={toneColors[tone].foreground}
              size={18}
              isFilled
            />
            <AppText style={styles.legendText}>
              {t(`vendorHome.${countName}`, { count: counts[countName] })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  // The fixed minimum keeps the list from jumping while another day loads.
  summary: {
    minHeight: 116,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gutter,
    paddingVertical: spacing.card,
  },
  legend: { flex: 1, gap: 6 },
  legendLine: { flexDirection: "row", alignItems: "center", gap: spacing.small },
  legendText: { flex: 1 },
});
