import Building from "iconsax-react-nativejs/dist/esm/Building";
import Logout from "iconsax-react-nativejs/dist/esm/Logout";
import ScanBarcode from "iconsax-react-nativejs/dist/esm/ScanBarcode";
import SecurityUser from "iconsax-react-nativejs/dist/esm/SecurityUser";
import UserSearch from "iconsax-react-nativejs/dist/esm/UserSearch";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../../api/generated";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { formatRecentTime } from "../../../utils/instants";
import { joinDetails } from "../../../utils/text";

export function VisitFacts({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { state, isCheckInByName, decidedAt, decidedByName, timezone } = visit;
  const checkOutMode = visit.isAutoCheckOutEnabled ? "autoCheckOut" : "manualCheckOut";

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={Building} />}
        title={visit.locationName}
        subtitle={visit.facilityName}
      />
      <Row
        leading={<IconTile icon={isCheckInByName ? UserSearch : ScanBarcode} />}
        title={isCheckInByName ? t("live.visit.arrivedByName") : t("live.visit.scanned")}
        subtitle={joinDetails(
          formatRecentTime(visit.requestedAt, timezone),
          !isCheckInByName && t(`access.proximity.${visit.proximity}`),
        )}
      />
      {decidedAt && decidedByName && (
        <Row
          leading={<IconTile icon={SecurityUser} />}
          title={t(state === "denied" ? "live.visit.deniedBy" : "live.visit.grantedBy", {
            name: decidedByName,
          })}
          subtitle={formatRecentTime(decidedAt, timezone)}
        />
      )}
      {state === "granted" && (
        <Row
          leading={<IconTile icon={Logout} />}
          title={t(`live.${checkOutMode}`)}
          subtitle={t(`live.${checkOutMode}Hint`)}
        />
      )}
    </RowGroup>
  );
}
