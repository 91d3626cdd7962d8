import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { Button } from "../../components/Button";
import { RowGroup } from "../../components/RowGroup";
import { StatusRow } from "../../components/StatusRow";
import { useCloseVisit } from "../../hooks/useCloseVisit";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { joinDetails } from "../../utils/text";
import { OtherOpenVisits } from "./OtherOpenVisits";
import { StatusLayout } from "./StatusLayout";
import { WaitingPortrait } from "./WaitingPortrait";

export function WaitingView({ visit, banner }: { visit: Visit; banner: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const closeVisit = useCloseVisit();
  // A browser may refuse the wake lock, and releasing a refused lock rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <StatusLayout
      banner={banner}
      illustration={<WaitingPortrait visit={visit} />}
      title={t("checkIn.waiting.title")}
      message={t(visit.escalatedAt ? "checkIn.waiting.escalated" : "checkIn.waiting.message")}
      footer={
        <Button
          label={t("checkIn.cancelRequest")}
          variant="surface"
          onPress={() => closeVisit(visit)}
        />
      }
    >
      <OtherOpenVisits facilityId={visit.facilityId} />
      <RowGroup>
        <StatusRow
          tone="success"
          title={t(visit.isCheckInByName ? "checkIn.waiting.startedByName" : "checkIn.codeScanned")}
          subtitle={joinDetails(visit.facilityName, visit.locationName)}
        />
        <StatusRow
          tone="success"
          title={t("checkIn.waiting.checks")}
          subtitle={t("checkIn.waiting.checksPassed")}
        />
        <PhotoCheckRow requestedAt={visit.requestedAt} />
      </RowGroup>
    </StatusLayout>
  );
}

function PhotoCheckRow({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useCurrentTime(1000) - Date.parse(requestedAt);
  const secondCount = Math.max(1, Math.floor(elapsedMs / 1000));

  return (
    <StatusRow
      tone="warning"
      title={t("checkIn.waiting.photoCheck")}
      subtitle={
        secondCount < 60
          ? t("checkIn.waiting.sentSecondsAgo", { count: secondCount })
          : t("checkIn.waiting.sentMinutesAgo", { count: Math.floor(secondCount / 60) })
      }
    />
  );
}
