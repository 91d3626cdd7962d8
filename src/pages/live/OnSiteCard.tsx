import LocationSlash from "iconsax-react-nativejs/dist/esm/LocationSlash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OnSiteVisit } from "../../api/generated";
import { AssignmentBadges } from "../../components/assignments/AssignmentBadges";
import { Badge } from "../../components/Badge";
import { VisitFlagBadge } from "../../components/visits/VisitFlagBadge";
import { getTimeOnSite } from "./getTimeOnSite";
import { VisitCard } from "./VisitCard";

interface OnSiteCardProps {
  visit: OnSiteVisit;
  currentTime: number;
}

export function OnSiteCard({ visit, currentTime }: OnSiteCardProps): ReactElement {
  const { t } = useTranslation();
  const { decidedAt, flag, isOverdue, assignments, isAutoCheckOutEnabled } = visit;
  const hasBadges = flag !== null || isOverdue || assignments.length > 0 || !isAutoCheckOutEnabled;

  return (
    <VisitCard
      visit={visit}
      time={decidedAt}
      badges={
        hasBadges && (
          <>
            {flag && <VisitFlagBadge flag={flag} />}
            {isOverdue && (
              <Badge
                tone="warning"
                label={t("live.overdue", getTimeOnSite(decidedAt, currentTime))}
              />
            )}
            <AssignmentBadges assignments={assignments} locationId={visit.locationId} />
            {!isAutoCheckOutEnabled && (
              <Badge icon={LocationSlash} label={t("live.manualCheckOut")} />
            )}
          </>
        )
      }
    />
  );
}
