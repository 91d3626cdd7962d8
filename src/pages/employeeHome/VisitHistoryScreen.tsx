import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Clock from "iconsax-react-nativejs/dist/esm/Clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Visit } from "../../api/generated";
import { useVisitList } from "../../api/lists/visits";
import { ListHeading } from "../../components/ListHeading";
import { RowGroup } from "../../components/RowGroup";
import { ListScreen } from "../../components/screen/ListScreen";
import { EmptyState } from "../../components/states/EmptyState";
import { useMembership } from "../../hooks/useMembership";
import { formatDate, getLocalDate } from "../../utils/calendarDates";
import { VisitRow } from "./VisitRow";

type VisitHistoryScreenProps = StaticScreenProps<{ employeeId?: string } | undefined>;

export function VisitHistoryScreen({ route }: VisitHistoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmployee = useMembership().role === "employee";
  const employeeId = route.params?.employeeId;
  const visitList = useVisitList({ employeeId });
  const visits = visitList.currentData ?? [];
  const employeeName = employeeId && visits[0]?.employeeName;
  const checkInAction = {
    label: t("checkIn.checkIn"),
    onPress: (): void => navigation.navigate("Scanner"),
  };

  function renderVisit(visit: Visit, index: number): ReactElement {
    const previousVisit = visits[index - 1];
    const month = formatMonth(visit);
    const isFirstInMonth = !previousVisit || formatMonth(previousVisit) !== month;
    return (
      <>
        {isFirstInMonth && <ListHeading title={month} />}
        <RowGroup>
          <VisitRow visit={visit} hasEmployeeName={!isEmployee && !employeeId} />
        </RowGroup>
      </>
    );
  }

  return (
    <ListScreen
      title={t("checkIn.history.title")}
      subtitle={employeeName ?? t("checkIn.history.subtitle")}
      list={visitList}
      renderItem={renderVisit}
      emptyState={
        <EmptyState
          icon={Clock}
          title={t("checkIn.history.emptyTitle")}
          message={t(`checkIn.history.${isEmployee ? "emptyMessage" : "vendorEmptyMessage"}`)}
          action={isEmployee ? checkInAction : undefined}
        />
      }
    />
  );
}

function formatMonth({ requestedAt, timezone }: Visit): string {
  return formatDate(getLocalDate(requestedAt, timezone), "monthYear");
}
