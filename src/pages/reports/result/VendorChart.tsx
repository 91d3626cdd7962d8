import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DonutChart } from "react-native-chart-kit/v2";
import type { VendorTotal } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/theme";
import { radius, spacing } from "../../../theme/tokens";
import { formatHours } from "../reportText";
import { VendorTotalsButton } from "./VendorTotalsButton";

const CHART_SIZE = 140;

type Slice = { name: string; hours: number; color: string };

/** One slice for each of the four vendors with the most hours, and one for all the others. */
export function VendorChart({ vendorTotals }: { vendorTotals: VendorTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const vendorColors = [colors.accent, colors.primary, colors.success, colors.accentText];

  const slices = vendorColors.flatMap((color, index): Slice[] => {
    const total = vendorTotals[index];
    return total ? [{ name: total.vendorName, hours: total.hours, color }] : [];
  });
  const otherHours = vendorTotals.slice(slices.length).reduce((sum, { hours }) => sum + hours, 0);
  if (otherHours > 0) {
    slices.push({
      name: t("reports.result.otherVendors"),
      hours: otherHours,
      color: colors.border,
    });
  }

  return (
    <>
      <View style={styles.chart}>
        <DonutChart
          data={slices}
          valueKey="hours"
          width={CHART_SIZE}
          height={CHART_SIZE}
          theme={{ background: colors.surface }}
          legend={false}
          sliceSeparator
          accessibilityLabel={t("reports.result.hoursByVendor")}
        />
      </View>
      {slices.map((slice) => (
        <LegendRow key={slice.color} {...slice} />
      ))}
      <VendorTotalsButton vendorTotals={vendorTotals} />
    </>
  );
}

/** chart-kit's own legend shows percentages, and an invoice is checked against hours. */
function LegendRow({ name, hours, color }: Slice): ReactElement {
  return (
    <View accessible style={styles.legendRow}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="rowTitle">{formatHours(hours)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: "center" },
  legendRow: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  swatch: { width: 12, height: 12, borderRadius: radius.round },
  name: { flex: 1 },
});
