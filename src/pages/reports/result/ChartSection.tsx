import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ReportResult } from "../../../api/generated";
import { Chip } from "../../../components/Chip";
import { WrapRow } from "../../../components/WrapRow";
import { DayChart } from "./DayChart";
import { VendorChart } from "./VendorChart";

const GROUPINGS = ["byDay", "byVendor"] as const;

/** Stays mounted while `result` loads, so the chosen chart outlasts a change of period. */
export function ChartSection({ result }: { result?: ReportResult }): ReactElement | null {
  const { t } = useTranslation();
  const [selectedGrouping, setSelectedGrouping] = useState<(typeof GROUPINGS)[number]>("byDay");
  if (!result || result.totals.hours === 0) return null;

  const vendorChart = <VendorChart vendorTotals={result.hoursByVendor} />;
  if (result.period === "realtime") return vendorChart;

  return (
    <>
      <WrapRow role="radiogroup" aria-label={t("reports.result.chart")}>
        {GROUPINGS.map((grouping) => (
          <Chip
            key={grouping}
            label={t(`reports.result.${grouping}`)}
            background="input"
            isSelected={grouping === selectedGrouping}
            onPress={() => setSelectedGrouping(grouping)}
          />
        ))}
      </WrapRow>
      {selectedGrouping === "byDay" ? <DayChart result={result} /> : vendorChart}
    </>
  );
}
