import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOverviewQuery } from "../../api/generated";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { ConnectionBadge } from "../../components/visits/ConnectionBadge";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useMembership } from "../../hooks/useMembership";
import { joinDetails } from "../../utils/text";
import type { DeskQueue } from "./useDeskQueue";

export function DeskHeader({ queue }: { queue: DeskQueue }): ReactElement {
  const { t } = useTranslation();
  const { organizationName } = useMembership();
  const { list, alarms, requests, currentVisit, hasSeveralLocations } = queue;
  const isWideLayout = useIsWideLayout();
  const { currentData: overview } = useGetOverviewQuery({}, { skip: !isWideLayout });

  const scopeName =
    currentVisit && !hasSeveralLocations ? currentVisit.locationName : organizationName;
  const onSiteText = overview && t("desk.onSiteCount", { count: overview.onSiteCount });
  const alarmText = alarms.length > 0 && t("desk.alarmCount", { count: alarms.length });
  const waitingText = requests.length > 0 && t("desk.waitingCount", { count: requests.length });
  // Three parts would wrap, and move the card under the officer's finger.
  const queueText = joinDetails(!(alarmText && waitingText) && scopeName, alarmText, waitingText);

  return (
    <ScreenHeader
      title={t("desk.title")}
      subtitle={isWideLayout ? joinDetails(scopeName, onSiteText) : queueText}
      actions={
        <ConnectionBadge connectedLabel={t("desk.connection.connected")} queryError={list.error} />
      }
    />
  );
}
