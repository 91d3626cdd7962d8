import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BarChart, type CartesianChartTheme } from "react-native-chart-kit/v2";
import type { ReportResult } from "../../../api/generated";
import { useTheme } from "../../../theme/theme";
import { fonts, spacing } from "../../../theme/tokens";
import { formatDate } from "../../../utils/calendarDates";
import { formatHours } from "../reportText";

const CHART_HEIGHT = 170;

export function DayChart({ result }: { result: ReportResult }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dateStyle = result.period === "weekly" ? "weekday" : "monthDay";
  const bars = result.hoursByDay.map((day) => ({ ...day, label: formatDate(day.date, dateStyle) }));
  const values = bars.map(({ label, hours }) => `${label}: ${formatHours(hours)}`).join(", ");
  const theme: CartesianChartTheme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [colors.accent],
    typography: { fontFamily: fonts.medium, axisLabelSize: 12 },
  };

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <BarChart
        data={bars}
        xKey="date"
        yKey="hours"
        width={width}
        height={CHART_HEIGHT}
        theme={theme}
        barWidthRatio={0.88}
        yTickCount={3}
        accessibilityLabel={`${t("reports.result.hoursByDay")}. ${values}`}
        formatXLabel={(_key, index) => bars[index]?.label ?? ""}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding that chart-kit puts around its plot.
  frame: { height: CHART_HEIGHT, margin: -spacing.gap, overflow: "hidden" },
});
