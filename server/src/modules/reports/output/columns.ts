import { inArray, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { employees, groups } from "../../../db/schema/employees.js";
import { locations, type ResourceKind, resources } from "../../../db/schema/locations.js";
import type { ReportColumnKey } from "../../../db/schema/reports.js";
import { bookings } from "../../../db/schema/schedule.js";
import { vendors } from "../../../db/schema/vendors.js";
import { visits } from "../../../db/schema/visits.js";
import { getCatalog } from "../../../i18n/getCatalog.js";
import { buildCurrentBookingCondition } from "../../bookings/listAssignments.js";
import { APPROVAL_FAILURE_CODES } from "../../visits/serializeVisits.js";
import type { ReportResult } from "../schemas.js";
import type { ReportRun } from "./ReportRun.js";
import { buildDuration, convertToHours, WAS_GRANTED } from "./visitConditions.js";

export function listColumns({ columns, locale }: ReportRun): ReportResult["columns"] {
  return columns.map((key) => ({ key, header: getCatalog(locale).reports.columns[key] }));
}

/**
 * The one definition of each column, as an SQL expression of type text, for every output.
 * `timePattern` is a `to_char` pattern.
 */
export function buildCells(run: ReportRun, timePattern: string): Record<ReportColumnKey, SQL> {
  const formatTime = (instant: SQLWrapper): SQL =>
    sql`to_char(${instant} at time zone ${run.timezone}, ${timePattern})`;

  return {
    employee: sql`${employees.fullName}`,
    vendor: sql`${vendors.name}`,
    group: sql`${groups.name}`,
    location: sql`${locations.name}`,
    outcome: translateCode(visits.state, getCatalog(run.locale).reports.states),
    // For a visit that was never granted, this is the time of arrival.
    checkedIn: formatTime(visits.occurredAt),
    checkedOut: formatTime(visits.checkOutAt),
    hours: sql`round(${convertToHours(buildDuration(run))}, 2)::text`,
    decidedBy: sql`${visits.decidedByName}`,
    reason: buildReason(run),
    dock: buildAssignments(run, "dock"),
    elevator: buildAssignments(run, "elevator"),
  };
}

function translateCode(code: SQLWrapper, labels: Record<string, string>): SQL {
  const branches = Object.entries(labels).map(([key, label]) => sql`when ${key} then ${label}`);
  return sql`case ${code} ${sql.join(branches, sql` `)} end`;
}

/** As at the desk, the failures of someone unknown to the facility are limited to its own decisions. */
function buildReason({ locale }: ReportRun): SQL {
  const { denyReasons, cancelReasons, failures } = getCatalog(locale).reports;
  const failureCode = sql`(failure ->> 'code')`;

  return sql`nullif(concat_ws(
    ' · ',
    ${translateCode(visits.denyReasonCode, denyReasons)},
    ${visits.denyReason},
    ${translateCode(visits.cancelReason, cancelReasons)},
    (
      select string_agg(distinct ${translateCode(failureCode, failures)}, ' · ')
      from jsonb_array_elements(${visits.failures}) as failure
      where ${visits.isEmployeeKnown} or ${inArray(failureCode, APPROVAL_FAILURE_CODES)}
    )
  ), '')`;
}

/** The assignments as of the grant, or as of now in a real-time report. */
function buildAssignments(
  { period, currentTime, timezone, facilityId }: ReportRun,
  kind: ResourceKind,
): SQL {
  const instant = period === "realtime" ? sql`${currentTime}::timestamptz` : visits.occurredAt;

  return sql`case when ${WAS_GRANTED} then (
    select string_agg(distinct ${resources.label}, ', ')
    from ${bookings}
    join ${resources} on ${resources.id} = ${bookings.resourceId}
    join ${locations} on ${locations.id} = ${resources.locationId}
    where (${bookings.employeeId} = ${visits.employeeId} or ${bookings.groupId} = ${visits.groupId})
      and ${buildCurrentBookingCondition(instant, timezone)}
      and ${resources.kind} = ${kind}
      and ${locations.facilityId} = ${facilityId}
  ) end`;
}
