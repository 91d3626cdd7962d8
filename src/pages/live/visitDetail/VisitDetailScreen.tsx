import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetVisitQuery, type Visit } from "../../../api/generated";
import { getVisibleData } from "../../../api/QueryResult";
import { AssignmentTiles } from "../../../components/assignments/AssignmentTiles";
import { Card } from "../../../components/Card";
import { RowGroup } from "../../../components/RowGroup";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { Section } from "../../../components/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import { AccessChecklist } from "../../../components/visits/AccessChecklist";
import { VisitIdentity } from "../../../components/visits/VisitIdentity";
import { VisitStateBadge } from "../../../components/visits/VisitStateBadge";
import { useMembership } from "../../../hooks/useMembership";
import { formatDate, getLocalDate } from "../../../utils/calendarDates";
import { REFRESH_INTERVAL_MS } from "../useLiveBoard";
import { hasVisitAction, VisitAction } from "./VisitAction";
import { VisitFacts } from "./VisitFacts";
import { VisitNotices } from "./VisitNotices";
import { VisitTimeline } from "./VisitTimeline";
import { VisitTimes } from "./VisitTimes";

export function VisitDetailScreen({ route }: StaticScreenProps<{ visitId: string }>): ReactElement {
  const { t } = useTranslation();
  const isStaff = useMembership().role !== "vendor_admin";
  const query = useGetVisitQuery(
    { id: route.params.visitId },
    { pollingInterval: REFRESH_INTERVAL_MS },
  );
  const visit = getVisibleData(query);

  return (
    <ScrollScreen
      title={t("live.visit.title")}
      subtitle={visit && formatDate(getLocalDate(visit.requestedAt, visit.timezone), "long")}
      onRefresh={query.refetch}
      footer={isStaff && visit && hasVisitAction(visit) && <VisitAction visit={visit} />}
    >
      <QueryContent query={query} skeleton={{ cardHeights: [176], rowCount: 5 }}>
        {(loadedVisit) => <VisitSections visit={loadedVisit} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function VisitSections({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { assignments, failures, credentials, matchedHours, timezone, locationId } = visit;
  const hasChecks = failures.length > 0 || credentials.length > 0 || matchedHours !== null;

  return (
    <>
      <Card>
        <VisitIdentity visit={visit}>
          <VisitStateBadge visit={visit} />
        </VisitIdentity>
      </Card>
      <VisitNotices visit={visit} />
      <VisitTimes visit={visit} />
      {assignments.length > 0 && (
        <Section title={t("live.visit.assignments")}>
          <AssignmentTiles
            assignments={assignments}
            timezone={timezone}
            locationId={locationId}
            background="surface"
          />
        </Section>
      )}
      <Section title={t("live.visit.timeline")}>
        <VisitTimeline visit={visit} />
      </Section>
      {hasChecks && (
        <Section title={t("live.visit.checks")}>
          <RowGroup>
            <AccessChecklist visit={visit} />
          </RowGroup>
        </Section>
      )}
      <Section title={t("live.visit.details")}>
        <VisitFacts visit={visit} />
      </Section>
    </>
  );
}
