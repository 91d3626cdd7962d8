import CloudCross from "iconsax-react-nativejs/dist/esm/CloudCross";
import Wifi from "iconsax-react-nativejs/dist/esm/Wifi";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isConnectionError } from "../../api/ApiError";
import { selectIsConnected, selectIsOnline } from "../../redux/connectionSlice";
import { useAppSelector } from "../../redux/hooks";
import { Badge } from "../Badge";

interface ConnectionBadgeProps {
  connectedLabel: string;
  /** The error of the query that loads the visits on screen. */
  queryError: unknown;
}

/** Says whether the visits on screen are being kept up to date. */
export function ConnectionBadge({
  connectedLabel,
  queryError,
}: ConnectionBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const isConnected = useAppSelector(selectIsConnected);

  if (!isOnline || isConnectionError(queryError)) {
    return <Badge tone="danger" icon={CloudCross} label={t("desk.connection.offline")} />;
  }
  return isConnected && !queryError ? (
    <Badge tone="success" icon={Wifi} label={connectedLabel} />
  ) : (
    <Badge tone="warning" icon={Wifi} label={t("desk.connection.connecting")} />
  );
}
