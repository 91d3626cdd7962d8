import Alarm from "iconsax-react-nativejs/dist/esm/Alarm";
import ClipboardTick from "iconsax-react-nativejs/dist/esm/ClipboardTick";
import Profile2User from "iconsax-react-nativejs/dist/esm/Profile2User";
import Timer1 from "iconsax-react-nativejs/dist/esm/Timer1";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RollCall } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Columns } from "../../components/Columns";
import { IconTile } from "../../components/IconTile";
import { InfoTile } from "../../components/InfoTile";
import { useMarkedEntries } from "../../components/rollCall/useMarkedEntries";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { OtherLocationsBanner } from "./OtherLocationsBanner";
import { describeOutcome, formatDuration, formatRecordTime } from "./rollCallText";

export function RecordSummary({ rollCall }: { rollCall: RollCall }): ReactElement {
  const { t } = useTranslation();
  const timezone = useFacilityTimezone();
  const { label, tone } = describeOutcome(rollCall);
  const { entries, safeCount, entryCount, endedAt, endedByName } = rollCall;
  const queuedCount = useMarkedEntries(entries).filter(({ isQueued }) => isQueued).length;

  return (
    <>
      <Banner tone={tone} title={label} />
      {queuedCount > 0 && (
        <Banner tone="warning" message={t("rollCall.unsentMarks", { count: queuedCount })} />
      )}
      <OtherLocationsBanner rollCall={rollCall} />
      <Columns>
        <InfoTile
          icon={Timer1}
          label={t("rollCall.record.duration")}
          value={formatDuration(rollCall.durationSeconds ?? 0)}
          background="surface"
        />
        <InfoTile
          icon={Profile2User}
          label={t("rollCall.safe")}
          value={t("rollCall.record.safeFraction", { safeCount, entryCount })}
          background="surface"
        />
      </Columns>
      <RowGroup>
        <Row
          leading={<IconTile icon={Alarm} />}
          title={t("rollCall.startedBy", { name: rollCall.startedByName })}
          subtitle={formatRecordTime(rollCall.startedAt, timezone)}
        />
        {endedAt && endedByName && (
          <Row
            leading={<IconTile icon={ClipboardTick} />}
            title={t("rollCall.endedBy", { name: endedByName })}
            subtitle={formatRecordTime(endedAt, timezone)}
          />
        )}
      </RowGroup>
    </>
  );
}
