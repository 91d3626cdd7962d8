import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { api, useGetEmployeeQuery } from "../../api/generated";
import { useReadinessList } from "../../api/lists/readiness";
import { useVisitList, type VisitFilter } from "../../api/lists/visits";
import { combineQueries, getVisibleData } from "../../api/QueryResult";
import { Portrait } from "../../components/Portrait";
import { EvacuationNotices } from "../../components/rollCall/EvacuationNotices";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { ErrorState } from "../../components/states/ErrorState";
import { OfflineBanner } from "../../components/states/OfflineBanner";
import { Skeleton } from "../../components/states/Skeleton";
import { Touchable } from "../../components/Touchable";
import { useMembership } from "../../hooks/useMembership";
import { useOpenVisitList } from "../../hooks/useOpenVisitList";
import { useAppDispatch } from "../../redux/hooks";
import { getFirstName, joinDetails } from "../../utils/text";
import { CheckInButton } from "./CheckInButton";
import { HomeContent } from "./HomeContent";
import { OpenVisitCard } from "./OpenVisitCard";

/** Readiness also changes with the time of day, which no event announces. */
const READINESS_POLLING_INTERVAL_MS = 60_000;

const PAST_VISIT_FILTER: VisitFilter = {
  state: ["checked_out", "auto_checked_out", "denied", "alarm"],
  limit: 3,
};

export function EmployeeHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id: employeeId, organizationName } = useMembership();
  const pollingInterval = useIsFocused() ? READINESS_POLLING_INTERVAL_MS : 0;
  const employeeQuery = useGetEmployeeQuery({ id: employeeId });
  const homeQuery = combineQueries(useReadinessList({}, { pollingInterval }), employeeQuery);
  const openVisitList = useOpenVisitList();
  const pastVisitList = useVisitList(PAST_VISIT_FILTER);

  const employee = employeeQuery.currentData;
  const [sites] = getVisibleData(homeQuery) ?? [];
  const openVisits = openVisitList.currentData ?? [];
  function refreshHome(): unknown {
    // The visits, credentials and expiry warnings have queries of their own.
    dispatch(api.util.invalidateTags(["visit", "document"]));
    return homeQuery.refetch();
  }

  const profileButton = employee && (
    <Touchable
      aria-label={t("checkIn.home.openProfile")}
      onPress={() => navigation.navigate("EmployeeProfile")}
    >
      <Portrait name={employee.fullName} portraitId={employee.portraitId} size={52} />
    </Touchable>
  );

  return (
    <ScrollScreen
      title={
        employee
          ? t("checkIn.home.greeting", { firstName: getFirstName(employee.fullName) })
          : t("checkIn.home.title")
      }
      subtitle={joinDetails(organizationName, employee?.groupName)}
      leading={profileButton}
      onRefresh={refreshHome}
    >
      <OfflineBanner query={homeQuery} />
      <EvacuationNotices />
      {openVisits.map((visit) => (
        <OpenVisitCard key={visit.id} visit={visit} />
      ))}
      {openVisits.length > 0 && (
        <CheckInButton label={t("checkIn.home.checkInAgain")} variant="surface" />
      )}
      {sites && employee ? (
        <HomeContent
          employee={employee}
          sites={sites}
          openVisits={openVisits}
          pastVisits={pastVisitList.currentData ?? []}
        />
      ) : (
        <>
          {openVisits.length === 0 && <CheckInButton />}
          {homeQuery.error ? (
            <ErrorState error={homeQuery.error} onRetry={homeQuery.refetch} />
          ) : (
            <Skeleton cardHeights={[180]} rowCount={3} />
          )}
        </>
      )}
    </ScrollScreen>
  );
}
