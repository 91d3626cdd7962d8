import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import Send2 from "iconsax-react-nativejs/dist/esm/Send2";
import TickCircle from "iconsax-react-nativejs/dist/esm/TickCircle";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useListReadinessTotalsQuery } from "../../../api/generated";
import { combineQueries } from "../../../api/QueryResult";
import { FilterChips } from "../../../components/FilterChips";
import { FailureList } from "../../../components/readiness/FailureList";
import { ListScreen } from "../../../components/screen/ListScreen";
import { Section } from "../../../components/Section";
import { EmptyState } from "../../../components/states/EmptyState";
import { useOwnVendorQuery } from "../../../hooks/useOwnVendorQuery";
import { CompanyRequirements } from "../CompanyRequirements";
import { getReadinessCounts } from "../readinessTotals";
import { DayCard } from "./DayCard";
import { LinkStatusBanner } from "./LinkStatusBanner";
import { ReadinessRow } from "./ReadinessRow";
import { useFacilityReadiness } from "./useFacilityReadiness";

type ReadinessFilter = "all" | "blocked";

const FILTERS: ReadinessFilter[] = ["all", "blocked"];

export function ReadinessScreen({
  route,
}: StaticScreenProps<{ facilityId: string }>): ReactElement {
  const { facilityId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Undefined means the facility's today, which the server determines.
  const [date, setDate] = useState<string>();
  const [filter, setFilter] = useState<ReadinessFilter>("all");
  const facility = useOwnVendorQuery().currentData?.facilities?.find(
    (candidate) => candidate.facilityId === facilityId,
  );
  const totalsQuery = useListReadinessTotalsQuery({ date });
  const { list, companySubject } = useFacilityReadiness({ facilityId, date }, filter === "blocked");

  const totals = totalsQuery.currentData?.items;
  const counts = totals && getReadinessCounts(totals, facilityId);
  const submitAction = {
    label: t("vendorHome.readiness.submit"),
    onPress: (): void => navigation.navigate("CrewSubmission", { facilityId }),
  };

  return (
    <ListScreen
      title={t("vendorHome.readiness.title")}
      subtitle={facility?.name}
      list={{ ...list, refetch: combineQueries(list, totalsQuery).refetch }}
      skeleton={{ cardHeights: facility ? [] : [230], rowCount: 4 }}
      listHeader={
        facility && (
          <>
            <LinkStatusBanner facility={facility} />
            <DayCard facility={facility} counts={counts} date={date} onDateChange={setDate} />
            {companySubject && (
              <Section title={t("vendorHome.readiness.companyFailures")}>
                <FailureList subject={companySubject} />
              </Section>
            )}
            {counts?.employeeCount === 0 ? (
              <CompanyRequirements facilityId={facilityId} />
            ) : (
              <Section title={t("vendorHome.readiness.employees")} action={submitAction}>
                <FilterChips
                  label={t("vendorHome.readiness.employees")}
                  options={FILTERS.map((value) => ({
                    value,
                    label: t(`vendorHome.readiness.filters.${value}`),
                  }))}
                  value={filter}
                  onChange={setFilter}
                />
              </Section>
            )}
          </>
        )
      }
      renderItem={(readiness) => <ReadinessRow readiness={readiness} />}
      emptyState={
        filter === "blocked" ? (
          <EmptyState
            icon={TickCircle}
            tone="success"
            title={t("vendorHome.readiness.noFailuresTitle")}
            message={t("vendorHome.readiness.noFailuresMessage")}
          />
        ) : (
          <EmptyState
            icon={Send2}
            title={t("vendorHome.nobodySubmitted")}
            message={t("vendorHome.readiness.emptyMessage")}
            action={submitAction}
          />
        )
      }
    />
  );
}
