import type { ReactElement } from "react";
import type { AuditEvent } from "../../api/generated";
import { AuditEventRow } from "../../components/audit/AuditEventRow";
import { ListHeading } from "../../components/ListHeading";
import { RowGroup } from "../../components/RowGroup";
import { useFacilityTimezone } from "../../hooks/useMembership";
import { i18n } from "../../i18n/i18n";
import { countDaysBetween, formatDate, getLocalDate, getToday } from "../../utils/calendarDates";
import { formatTime } from "../../utils/instants";
import { joinDetails } from "../../utils/text";

interface AuditEventCardProps {
  event: AuditEvent;
  /** The event listed above this one. The first event of each day gets a heading. */
  previousEvent: AuditEvent | undefined;
}

export function AuditEventCard({ event, previousEvent }: AuditEventCardProps): ReactElement {
  const timezone = useFacilityTimezone();
  const date = getLocalDate(event.createdAt, timezone);
  const previousDate = previousEvent && getLocalDate(previousEvent.createdAt, timezone);

  return (
    <>
      {date !== previousDate && <ListHeading title={formatDay(date, timezone)} />}
      <RowGroup>
        <AuditEventRow
          event={event}
          caption={joinDetails(formatTime(event.createdAt, timezone), event.locationName)}
        />
      </RowGroup>
    </>
  );
}

function formatDay(date: string, timezone: string): string {
  const elapsedDays = countDaysBetween(date, getToday(timezone));
  if (elapsedDays === 0) return i18n.t("common.today");
  return elapsedDays === 1 ? i18n.t("common.yesterday") : formatDate(date);
}
