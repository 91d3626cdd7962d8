import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import Wifi from "iconsax-react-nativejs/dist/esm/Wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { ScreenHeader } from "../../components/screen/ScreenHeader";
import { useMembership } from "../../hooks/useMembership";
import { selectIsConnected, selectIsOnline } from "../../redux/connectionSlice";
import { useAppSelector } from "../../redux/hooks";
import { joinDetails } from "../../utils/text";
import type { DeskQueue } from "./useDeskQueue";

export function DeskHeader({ queue }: { queue: DeskQueue }): ReactElement {
  const { t } = useTranslation();
  const { organizationName } = useMembership();
  const { list, alarms, requests, currentVisit, hasSeveralLocations } = queue;

  return (
    <ScreenHeader
      title={t("desk.title")}
      subtitle={joinDetails(
        currentVisit && !hasSeveralLocations ? currentVisit.locationName : organizationName,
        alarms.length > 0 && t("desk.alarmCount", { count: alarms.length }),
        requests.length > 0 && t("desk.waitingCount", { count: requests.length }),
      )}
      actions={<ConnectionBadge hasRefreshFailed={Boolean(list.error)} />}
    />
  );
}

function ConnectionBadge({ hasRefreshFailed }: { hasRefreshFailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isConnected = useAppSelector(selectIsConnected);

  if (!isOnline || hasRefreshFailed) {
    return <Badge tone="danger" icon={CloudCross} label={t("desk.connection.offline")} />;
  }
  return isConnected ? (
    <Badge tone="success" icon={Wifi} label={t("desk.connection.connected")} />
  ) : (
    <Badge tone="warning" icon={Wifi} label={t("desk.connection.connecting")} />
  );
}
