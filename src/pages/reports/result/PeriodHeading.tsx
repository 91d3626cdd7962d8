import Activity from "iconsax-react-nativejs/dist/esm/Activity";
import ArrowLeft2 from "iconsax-react-nativejs/dist/esm/ArrowLeft2";
import ArrowRight2 from "iconsax-react-nativejs/dist/esm/ArrowRight2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ReportResult } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { IconButton } from "../../../components/IconButton";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { spacing } from "../../../theme/tokens";
import { formatDate, getToday } from "../../../utils/calendarDates";
import { formatRecentTime } from "../../../utils/instants";
import { formatDateRange } from "../reportText";

interface PeriodStepperProps {
  /** Undefined until the period has loaded. */
  result: ReportResult | undefined;
  periodOffset: number;
  onChange: (periodOffset: number) => void;
}

export function PeriodStepper({
  result,
  periodOffset,
  onChange,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const today = getToday(useFacilityTimezone());
  const hasEnded = (result?.toDate ?? today) < today;

  return (
    <View style={[styles.row, styles.stepper]}>
      <IconButton
        icon={ArrowLeft2}
        label={t("reports.result.previousPeriod")}
        onPress={() => onChange(periodOffset - 1)}
      />
      <AppText variant="rowTitle" isCentered aria-live="polite" style={styles.label}>
        {result && formatPeriod(result)}
      </AppText>
      <IconButton
        icon={ArrowRight2}
        label={t("reports.result.nextPeriod")}
        isDisabled={periodOffset >= 0 && !hasEnded}
        onPress={() => onChange(periodOffset + 1)}
      />
    </View>
  );
}

export function LiveHeading({ result }: { result: ReportResult }): ReactElement {
  const { t } = useTranslation();
  const time = formatRecentTime(result.generatedAt, result.timezone);

  return (
    <View style={styles.row}>
      <AppText variant="rowTitle" style={styles.label}>
        {t("reports.result.liveAsOf", { time })}
      </AppText>
      <Badge tone="success" icon={Activity} label={t("reports.builder.live")} />
    </View>
  );
}

function formatPeriod({ period, fromDate, toDate }: ReportResult): string | null {
  if (fromDate === null || toDate === null) return null;
  return period === "monthly"
    ? formatDate(fromDate, "monthYear")
    : formatDateRange(fromDate, toDate);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  stepper: { margin: -spacing.medium },
  label: { flex: 1 },
});
