import Building from "iconsax-react-nativejs/dist/esm/Building";
import Location from "iconsax-react-nativejs/dist/esm/Location";
import Logout from "iconsax-react-nativejs/dist/esm/Logout";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../../api/generated";
import { IconTile } from "../../../components/IconTile";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";

export function VisitFacts({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const checkOutMode = visit.isAutoCheckOutEnabled ? "autoCheckOut" : "manualCheckOut";

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={Building} />}
        title={visit.locationName}
        subtitle={visit.facilityName}
      />
      {!visit.isCheckInByName && (
        <Row
          leading={<IconTile icon={Location} />}
          title={t(`access.proximity.${visit.proximity}`)}
          subtitle={t("live.visit.proximityHint")}
        />
      )}
      {visit.state === "granted" && (
        <Row
          leading={<IconTile icon={Logout} />}
          title={t(`live.${checkOutMode}`)}
          subtitle={t(`live.${checkOutMode}Hint`)}
        />
      )}
    </RowGroup>
  );
}
