import UserSearch from "iconsax-react-nativejs/dist/esm/UserSearch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { ProximityBadge } from "../../../components/visits/ProximityBadge";

/** Where the code was scanned. A check-in by name has no phone, and so no position. */
export function OriginBadge({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  return visit.isCheckInByName ? (
    <Badge icon={UserSearch} label={t("desk.request.manualCheckOut")} />
  ) : (
    <ProximityBadge proximity={visit.proximity} />
  );
}
