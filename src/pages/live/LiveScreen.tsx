import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Logo } from "../../components/Logo";
import { RollCallBanner } from "../../components/rollCall/RollCallBanner";
import { ListScreen } from "../../components/screen/ListScreen";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useFacilityTimezone, useMembership } from "../../hooks/useMembership";
import { sizes } from "../../theme/tokens";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { joinDetails } from "../../utils/text";
import { AlertsButton } from "./AlertsButton";
import { BoardHeading } from "./BoardHeading";
import { EmptyBoard } from "./EmptyBoard";
import { OnSiteCard } from "./OnSiteCard";
import { OverviewSection } from "./overview/OverviewSection";
import { Toolbar } from "./toolbar/Toolbar";
import { REFRESH_INTERVAL_MS, useLiveBoard } from "./useLiveBoard";

export function LiveScreen(): ReactElement {
  const { t } = useTranslation();
  const { role, organizationName } = useMembership();
  const currentTime = useCurrentTime(REFRESH_INTERVAL_MS);
  const dateText = formatDate(getLocalDate(currentTime, useFacilityTimezone()), "long");
  const [locationId, setLocationId] = useState<string>();
  const { overview, visitList } = useLiveBoard(locationId);
  const isLogoInRail = useIsWideLayout();
  const isAdmin = role === "admin";
  const isSetUp = overview !== undefined && !overview.admin?.setup;
  const waitingCount = overview?.waitingCount ?? 0;

  return (
    <ListScreen
      title={isAdmin ? organizationName : t("live.title")}
      subtitle={isAdmin ? dateText : joinDetails(organizationName, dateText)}
      leading={isAdmin && !isLogoInRail && <Logo size={sizes.touchTarget} />}
      actions={isAdmin && <AlertsButton />}
      listHeader={
        <>
          <RollCallBanner />
          {overview && <OverviewSection overview={overview} queryError={visitList.error} />}
          {(isSetUp || waitingCount > 0) && (
            <Toolbar locationId={locationId} waitingCount={waitingCount} />
          )}
          {(isSetUp || locationId !== undefined) && (
            <BoardHeading locationId={locationId} onLocationChange={setLocationId} />
          )}
        </>
      }
      list={visitList}
      skeleton={{ cardHeights: overview ? [] : [128], rowCount: 6 }}
      renderItem={(visit) => <OnSiteCard visit={visit} currentTime={currentTime} />}
      emptyState={<EmptyBoard locationId={locationId} />}
    />
  );
}
