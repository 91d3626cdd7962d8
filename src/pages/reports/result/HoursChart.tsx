import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart, type BarChartProps, type CartesianChartTheme } from "react-native-chart-kit/v2";
import { useTheme } from "../../../theme/theme";
import { fonts, spacing } from "../../../theme/tokens";
import { formatHours } from "../reportText";

type Bar = { key: string; label: string; hours: number };

interface HoursChartProps extends Partial<BarChartProps<Bar>> {
  /** Read by screen readers only, before the values. */
  title: string;
  bars: Bar[];
  height: number;
}

/** A bar chart in the app's theme, as wide as its card. */
export function HoursChart({ title, bars, height, ...chartProps }: HoursChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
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
    <View
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <BarChart
        data={bars}
        xKey="key"
        yKey="hours"
        width={width}
        height={height}
        theme={theme}
        barWidthRatio={0.88}
        accessibilityLabel={`${title}. ${values}`}
        formatXLabel={(_key, index) => bars[index]?.label ?? ""}
        {...chartProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding that chart-kit puts around its plot.
  frame: { margin: -spacing.gap, overflow: "hidden" },
});
