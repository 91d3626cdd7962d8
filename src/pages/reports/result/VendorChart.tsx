import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { VendorTotal } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { Sheet } from "../../../components/sheets/Sheet";
import { useDisclosure } from "../../../hooks/useDisclosure";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { spacing } from "../../../theme/tokens";
import { formatHours } from "../reportText";
import { HoursChart } from "./HoursChart";

const MAX_BAR_COUNT = 6;
const MAX_LABEL_LENGTH = { phone: 16, wide: 32 };
const BAR_HEIGHT = 28;
/** chart-kit reserves this height around its plot, with or without an axis. */
const AXIS_HEIGHT = 52;
/** Leaves room for the value after the longest bar. */
const DOMAIN_SCALE = 1.55;

/** Charts the vendors with the most hours. A sheet lists the totals of all of them. */
export function VendorChart({ vendorTotals }: { vendorTotals: VendorTotal[] }): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const maxLabelLength = MAX_LABEL_LENGTH[useIsWideLayout() ? "wide" : "phone"];
  const bars = vendorTotals.slice(0, MAX_BAR_COUNT).map(({ vendorId, vendorName, hours }) => ({
    key: vendorId,
    label: truncateLabel(vendorName, maxLabelLength),
    hours,
  }));
  const maxHours = Math.max(...bars.map(({ hours }) => hours));

  return (
    <>
      <HoursChart
        title={t("reports.result.hoursByVendor")}
        bars={bars}
        height={AXIS_HEIGHT + bars.length * BAR_HEIGHT}
        orientation="horizontal"
        yDomain={[0, maxHours * DOMAIN_SCALE]}
        formatYLabel={formatHours}
        showValuesOnTopOfBars
        showHorizontalGridLines={false}
        showXAxisLabels={false}
      />
      <Button
        label={t("reports.result.allVendorTotals")}
        variant="secondary"
        isCompact
        style={styles.button}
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

/** SVG text neither wraps nor truncates. */
function truncateLabel(label: string, maxLength: number): string {
  const characters = [...label];
  if (characters.length <= maxLength) return label;
  return `${characters
    .slice(0, maxLength - 1)
    .join("")
    .trimEnd()}…`;
}

const styles = StyleSheet.create({
  // Uses the space of the hidden axis.
  button: { marginTop: -spacing.large },
});
