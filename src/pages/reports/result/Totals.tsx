import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ReportResult } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/theme";
import { spacing } from "../../../theme/tokens";
import { formatHours } from "../reportText";

export function Totals({ result }: { result: ReportResult }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hours, visitCount, vendorCount } = result.totals;
  const visitUnit = result.period === "realtime" ? "people" : "visits";
  const totals = [
    { value: formatHours(hours), unit: t("reports.result.hours") },
    { value: visitCount, unit: t(`reports.result.${visitUnit}`, { count: visitCount }) },
    { value: vendorCount, unit: t("reports.result.vendors", { count: vendorCount }) },
  ];

  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      {totals.map(({ value, unit }) => (
        <View key={unit} accessible style={styles.total}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.gap,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
  },
  total: { flexGrow: 1 },
});
