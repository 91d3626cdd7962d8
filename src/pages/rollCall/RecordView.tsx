import Printer from "iconsax-react-nativejs/dist/esm/Printer";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RollCallEntry } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Columns } from "../../components/Columns";
import { ListHeading } from "../../components/ListHeading";
import { Portrait } from "../../components/Portrait";
import { RowCard } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { WrapRow } from "../../components/WrapRow";
import { useFacilityTimezone, useMembership } from "../../hooks/useMembership";
import { printHtml, shareHtmlAsPdf } from "../../services/printing";
import { getLocalDate } from "../../utils/calendarDates";
import { buildFileName, joinDetails } from "../../utils/text";
import { buildRecordHtml } from "./buildRecordHtml";
import { NoEntriesState } from "./NoEntriesState";
import { RecordSummary } from "./RecordSummary";
import { describeMark } from "./rollCallText";
import type { RollCallViewProps } from "./RollCallViewProps";

export function RecordView({ rollCall, query }: RollCallViewProps): ReactElement {
  const { t } = useTranslation();
  const facilityName = useMembership().organizationName;
  const timezone = useFacilityTimezone();
  const entries = [
    ...rollCall.entries.filter(({ isSafe }) => !isSafe),
    ...rollCall.entries.filter(({ isSafe }) => isSafe),
  ];
  const fileName = buildFileName(
    `${t("rollCall.title")} ${getLocalDate(rollCall.startedAt, timezone)}`,
    "pdf",
  );
  const buildHtml = (): string => buildRecordHtml(rollCall, facilityName, timezone);

  function renderEntry(entry: RollCallEntry, index: number): ReactElement {
    const statusLabel = entry.isSafe ? t("rollCall.safe") : t("rollCall.unaccounted");
    return (
      <>
        {entries[index - 1]?.isSafe !== entry.isSafe && <ListHeading title={statusLabel} />}
        <RowCard
          title={entry.employeeName}
          subtitle={joinDetails(entry.vendorName, entry.locationName)}
          leading={<Portrait name={entry.employeeName} portraitId={entry.portraitId} size={52} />}
        >
          <WrapRow>
            <Badge
              tone={entry.isSafe ? "success" : "danger"}
              label={joinDetails(statusLabel, describeMark(entry, timezone))}
            />
          </WrapRow>
        </RowCard>
      </>
    );
  }

  return (
    <ListScreen
      title={t("rollCall.record.title")}
      subtitle={facilityName}
      listHeader={<RecordSummary rollCall={rollCall} />}
      list={{ ...query, currentData: entries }}
      renderItem={renderEntry}
      emptyState={<NoEntriesState />}
      footer={
        <Columns>
          <Button
            label={t("common.share")}
            variant="surface"
            icon={Send2}
            onPress={() => shareHtmlAsPdf(buildHtml(), fileName)}
          />
          <Button label={t("common.print")} icon={Printer} onPress={() => printHtml(buildHtml())} />
        </Columns>
      }
    />
  );
}
