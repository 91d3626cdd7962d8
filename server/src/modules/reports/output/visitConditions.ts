import { and, eq, gte, inArray, lt, or, type SQL, sql } from "drizzle-orm";
import type { ReportOutcome } from "../../../db/schema/reports.js";
import { visits } from "../../../db/schema/visits.js";
import { getDayRange } from "../../../utils/zonedTime.js";
import { HAS_FAILURES } from "../../visits/queries.js";
import { CHECKED_OUT_STATES } from "../../visits/visitStates.js";
import type { ReportRun } from "./ReportRun.js";

export const WAS_GRANTED = inArray(visits.state, ["granted", ...CHECKED_OUT_STATES]);

const OUTCOME_CONDITIONS: Record<ReportOutcome, SQL> = {
  granted: WAS_GRANTED,
  auto_checked_out: eq(visits.state, "auto_checked_out"),
  denied: eq(visits.state, "denied"),
  alarm: HAS_FAILURES,
  cancelled: eq(visits.state, "cancelled"),
};

/** Selects the visits of the report. */
export function buildVisitCondition(run: ReportRun): SQL | undefined {
  const { vendorIds, locationIds, outcomes } = run.filters;
  return and(
    eq(visits.facilityId, run.facilityId),
    buildPeriodCondition(run),
    vendorIds.length > 0 ? inArray(visits.vendorId, vendorIds) : undefined,
    locationIds ? inArray(visits.locationId, locationIds) : undefined,
    or(...outcomes.map((outcome) => OUTCOME_CONDITIONS[outcome])),
  );
}

/** The elapsed time on site, as an interval; null for a visit that was never granted. */
export function buildDuration({ currentTime }: ReportRun): SQL {
  const end = sql`coalesce(${visits.checkOutAt}, greatest(${currentTime}, ${visits.decidedAt}))`;
  return sql`case when ${WAS_GRANTED} then ${end} - ${visits.decidedAt} end`;
}

export function convertToHours(interval: SQL): SQL {
  return sql`extract(epoch from ${interval}) / 3600`;
}

function buildPeriodCondition({ dates, timezone }: ReportRun): SQL | undefined {
  if (dates === null) return eq(visits.state, "granted");
  return and(
    gte(visits.occurredAt, getDayRange(dates.fromDate, timezone).start),
    lt(visits.occurredAt, getDayRange(dates.toDate, timezone).end),
  );
}
