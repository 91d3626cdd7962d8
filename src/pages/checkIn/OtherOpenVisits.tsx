import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Banner";
import { useCloseVisit } from "../../hooks/useCloseVisit";
import { useOpenVisitList } from "../../hooks/useOpenVisitList";
import { formatRecentTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";

/** Offers to close each visit that was left open at a facility other than `facilityId`. */
export function OtherOpenVisits({ facilityId }: { facilityId: string }): ReactElement {
  const { t } = useTranslation();
  const closeVisit = useCloseVisit();
  const openVisits = useOpenVisitList().currentData ?? [];
  const otherVisits = openVisits.filter((visit) => visit.facilityId !== facilityId);

  return (
    <>
      {otherVisits.map((visit) => (
        <Banner
          key={visit.id}
          tone="warning"
          title={t("checkIn.openElsewhere", { facilityName: visit.facilityName })}
          message={joinDetails(
            visit.locationName,
            formatRecentTime(visit.decidedAt ?? visit.requestedAt, visit.timezone),
          )}
          action={{ label: t("checkIn.closeOtherVisit"), onPress: () => closeVisit(visit) }}
        />
      ))}
    </>
  );
}
