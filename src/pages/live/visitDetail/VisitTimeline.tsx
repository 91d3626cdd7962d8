import type { ReactElement } from "react";
import type { Visit } from "../../../api/generated";
import { useVisitEventList } from "../../../api/lists/auditEvents";
import { getVisibleData } from "../../../api/QueryResult";
import { AuditEventRow } from "../../../components/audit/AuditEventRow";
import { RowGroup } from "../../../components/RowGroup";
import { ErrorState } from "../../../components/states/ErrorState";
import { Skeleton } from "../../../components/states/Skeleton";
import { formatRecentTime } from "../../../utils/instants";

/** The visit's audit events, oldest first. */
export function VisitTimeline({ visit }: { visit: Visit }): ReactElement {
  const eventList = useVisitEventList(visit.id);
  const events = getVisibleData(eventList);
  if (!events) {
    return eventList.error ? (
      <ErrorState error={eventList.error} onRetry={eventList.refetch} />
    ) : (
      <Skeleton rowCount={2} />
    );
  }

  return (
    <RowGroup>
      {[...events].reverse().map((event) => (
        <AuditEventRow
          key={event.id}
          event={event}
          caption={formatRecentTime(event.createdAt, visit.timezone)}
        />
      ))}
    </RowGroup>
  );
}
