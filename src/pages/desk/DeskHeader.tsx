import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import Wifi from "iconsax-react-nativejs/dist/esm/Wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isConnectionError } from "../../api/ApiError";
import { useGetOverviewQuery } from "../../api/generated";
import { Badge } from "../../components/Badge";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useMembership } from "../../hooks/useMembership";
import { selectIsConnected, selectIsOnline } from "../../redux/connectionSlice";
import { useAppSelector } from "../../redux/hooks";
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
      actions={<ConnectionBadge queueError={list.error} />}
    />
  );
}

function ConnectionBadge({ queueError }: { queueError: unknown }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isConnected = useAppSelector(selectIsConnected);

  if (!isOnline || isConnectionError(queueError)) {
    return <Badge tone="danger" icon={CloudCross} label={t("desk.connection.offline")} />;
  }
  return isConnected && !queueError ? (
    <Badge tone="success" icon={Wifi} label={t("desk.connection.connected")} />
  ) : (
    <Badge tone="warning" icon={Wifi} label={t("desk.connection.connecting")} />
  );
}
