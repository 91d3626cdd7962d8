import Buildings2 from "iconsax-react-nativejs/dist/esm/Buildings2";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import LoginCurve from "iconsax-react-nativejs/dist/esm/LoginCurve";
import LogoutCurve from "iconsax-react-nativejs/dist/esm/LogoutCurve";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { formatRecentTime } from "../../utils/instants";

export function VisitFacts({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { timezone, checkOutAt } = visit;
  const checkInAt = visit.state === "denied" ? null : visit.decidedAt;

  return (
    <RowGroup>
      <Row
        leading={<IconTile icon={Buildings2} />}
        title={visit.facilityName}
        subtitle={visit.locationName}
      />
      <Row
        leading={<IconTile icon={checkInAt ? LoginCurve : Clock} />}
        title={t(checkInAt ? "checkIn.facts.checkedIn" : "checkIn.facts.requested")}
        subtitle={formatRecentTime(checkInAt ?? visit.requestedAt, timezone)}
      />
      {checkOutAt && (
        <Row
          leading={<IconTile icon={LogoutCurve} />}
          title={t("checkIn.facts.checkedOut")}
          subtitle={formatRecentTime(checkOutAt, timezone)}
        />
      )}
    </RowGroup>
  );
}
