import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Overview } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { useFacilityTimezone } from "../../../hooks/useMembership";
import { useTheme } from "../../../theme/theme";
import { spacing } from "../../../theme/tokens";
import { formatHour } from "../../../utils/formatHour";

const CHART_HEIGHT = 74;
const EMPTY_BAR_HEIGHT = 4;

/** One bar for each recent hour, and a last one for the present. */
export function OnSiteChart({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const timezone = useFacilityTimezone();
  const hourBars = overview.onSiteByHour.map(({ time, count }) => ({
    label: formatHour(time, timezone),
    count,
  }));
  const currentBar = { label: t("live.now"), count: overview.onSiteCount };
  const bars = [...hourBars, currentBar];
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  const heightPerPerson = (CHART_HEIGHT - EMPTY_BAR_HEIGHT) / maxCount;
  const values = bars.map(({ label, count }) => `${label}: ${count}`).join(", ");

  return (
    <View accessible role="img" aria-label={t("live.chartLabel", { values })} style={styles.chart}>
      <View style={styles.bars}>
        {bars.map((bar, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              bar !== currentBar && styles.pastBar,
              {
                height: EMPTY_BAR_HEIGHT + bar.count * heightPerPerson,
                backgroundColor: colors.accent,
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <AppText variant="secondary" color="textSecondary">
          {hourBars[0]?.label}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {currentBar.label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: "auto" },
  bars: { height: CHART_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: spacing.tight },
  bar: { flex: 1, borderRadius: 5 },
  pastBar: { opacity: 0.3 },
  axis: { flexDirection: "row", justifyContent: "space-between", marginTop: spacing.tight },
});
