import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { VendorTotal } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/sheets/Sheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useTheme } from "../../../theme/theme";
import { radius, spacing } from "../../../theme/tokens";
import { formatHours } from "../reportText";

const MAX_BAR_COUNT = 5;

/** Charts the vendors with the most hours. A sheet lists the totals of all of them. */
export function VendorChart({ vendorTotals }: { vendorTotals: VendorTotal[] }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const topTotals = vendorTotals.slice(0, MAX_BAR_COUNT);
  const maxHours = Math.max(...topTotals.map(({ hours }) => hours));

  return (
    <>
      {topTotals.map((total) => (
        <VendorBar key={total.vendorId} total={total} maxHours={maxHours} />
      ))}
      <Button
        label={t("reports.result.allVendorTotals")}
        variant="secondary"
        isCompact
        onPress={sheet.open}
      />
      <Sheet control={sheet} title={t("reports.result.hoursByVendor")}>
        <RowGroup isPlain>
          {vendorTotals.map(({ vendorId, vendorName, visitCount, hours }) => (
            <Row
              key={vendorId}
              title={vendorName}
              subtitle={`${visitCount} ${t("reports.result.visits", { count: visitCount })}`}
              trailing={<AppText variant="rowTitle">{formatHours(hours)}</AppText>}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** Built from views, because the SVG text of a chart label neither truncates nor scales. */
function VendorBar({ total, maxHours }: { total: VendorTotal; maxHours: number }): ReactElement {
  const { colors } = useTheme();
  const percentage = (total.hours / maxHours) * 100;

  return (
    <View accessible>
      <View style={styles.labels}>
        <AppText numberOfLines={1} style={styles.name}>
          {total.vendorName}
        </AppText>
        <AppText variant="rowTitle">{formatHours(total.hours)}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.input }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", gap: spacing.medium, marginBottom: spacing.tight },
  name: { flex: 1 },
  bar: { height: 10, borderRadius: radius.round },
});
