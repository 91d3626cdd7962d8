import { useIsFocused } from "@react-navigation/native";
import Calendar from "iconsax-react-nativejs/dist/esm/Calendar";
import Edit2 from "iconsax-react-nativejs/dist/esm/Edit2";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ReportSource, useReportRun } from "../../../api/lists/reports";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { ListScreen } from "../../../components/screen/ListScreen";
import { EmptyState } from "../../../components/states/EmptyState";
import { describeFilters } from "../reportText";
import { ChartSection } from "./ChartSection";
import { OutputTiles } from "./OutputTiles";
import { LiveHeading, PeriodStepper } from "./PeriodHeading";
import { TableRow } from "./TableRow";
import { Totals } from "./Totals";
import { useTableLayout } from "./useTableLayout";

/** The hours of people on site grow with time alone, which emits no event. */
const REFRESH_INTERVAL_MS = 60_000;

interface ResultViewProps {
  source: ReportSource;
  banner: ReactNode;
  onEdit?: () => void;
}

export function ResultView({ source, banner, onEdit }: ResultViewProps): ReactElement {
  const { t } = useTranslation();
  const [periodOffset, setPeriodOffset] = useState(0);
  const periodSource = { ...source, periodOffset };
  const pollingInterval = useIsFocused() ? REFRESH_INTERVAL_MS : 0;
  const { result, latestResult, rowList } = useReportRun(periodSource, { pollingInterval });
  const tableLayout = useTableLayout(result?.columns ?? []);
  const isLive = result?.period === "realtime";
  // The stepper stays while another period loads or fails, so that the user can step back.
  const hasSummaryCard = result !== undefined || periodOffset !== 0;

  function handleEdit(): void {
    // The offset would otherwise shift the dates that the user picks in the builder.
    setPeriodOffset(0);
    onEdit?.();
  }

  return (
    <ListScreen
      title={latestResult?.name ?? t("reports.result.title")}
      subtitle={latestResult && describeFilters(latestResult.filterSummary)}
      actions={onEdit && <IconButton icon={Edit2} label={t("reports.edit")} onPress={handleEdit} />}
      list={rowList}
      skeleton={{ cardHeights: [300], rowCount: 4 }}
      rowGap={0}
      listHeader={
        <>
          {banner}
          {hasSummaryCard && (
            <Card>
              {isLive ? (
                <LiveHeading result={result} />
              ) : (
                <PeriodStepper
                  result={result}
                  periodOffset={periodOffset}
                  onChange={setPeriodOffset}
                />
              )}
              {result && <Totals result={result} />}
              <ChartSection result={result} />
            </Card>
          )}
          {result && <OutputTiles source={periodSource} result={result} />}
        </>
      }
      renderItem={(row, index) => (
        <TableRow
          row={row}
          layout={tableLayout}
          isFirst={index === 0}
          isLast={row === rowList.currentData?.at(-1)}
        />
      )}
      emptyState={
        <EmptyState
          icon={isLive ? Profile2User : Calendar}
          title={isLive ? t("reports.result.emptyLiveTitle") : t("reports.result.emptyTitle")}
          message={isLive ? t("reports.result.emptyLiveMessage") : t("reports.result.emptyMessage")}
        />
      }
    />
  );
}
