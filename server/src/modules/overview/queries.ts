import {
  and,
  count,
  countDistinct,
  eq,
  gt,
  gte,
  inArray,
  lte,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { visits } from "../../db/schema/visits.js";
import type { FacilityActor } from "../auth/actor.js";
import { buildVisitScope, HAS_FAILURES } from "../visits/queries.js";
import type { Overview } from "./schemas.js";

export async function countOnSite(
  executor: QueryExecutor,
  actor: FacilityActor,
): Promise<Pick<Overview, "onSiteCount" | "vendorCount">> {
  return getSingleRow(
    await executor
      .select({ onSiteCount: count(), vendorCount: countDistinct(visits.vendorId) })
      .from(visits)
      .where(and(buildVisitScope(actor), eq(visits.state, "granted"))),
  );
}

/** Reads only the visits that are open or ended after the earliest of `times`. */
export async function sampleOnSiteCounts(
  executor: QueryExecutor,
  actor: FacilityActor,
  times: Date[],
): Promise<Overview["onSiteByHour"]> {
  const earliestTime = new Date(Math.min(...times.map((time) => time.getTime())));
  const countExpressions = times.map((time) => {
    const isOnSite = and(lte(visits.decidedAt, time), buildNotEndedCondition(time));
    return sql`count(*) filter (where ${isOnSite})`;
  });

  const { counts } = getSingleRow(
    await executor
      .select({ counts: sql<number[]>`array[${sql.join(countExpressions, sql`, `)}]::integer[]` })
      .from(visits)
      .where(and(buildVisitScope(actor), buildNotEndedCondition(earliestTime))),
  );
  return times.map((time, index) => ({ time, count: counts[index] ?? 0 }));
}

export function countUndecidedVisits(
  executor: QueryExecutor,
  actor: FacilityActor,
): Promise<number> {
  return executor.$count(
    visits,
    and(buildVisitScope(actor), inArray(visits.state, ["requested", "alarm"])),
  );
}

export function countAlarms(
  executor: QueryExecutor,
  actor: FacilityActor,
  startTime: Date,
): Promise<number> {
  return executor.$count(
    visits,
    and(buildVisitScope(actor), HAS_FAILURES, gte(visits.requestedAt, startTime)),
  );
}

/** Selects the granted visits that had not ended at `time`. */
function buildNotEndedCondition(time: Date): SQL | undefined {
  return or(eq(visits.state, "granted"), gt(visits.checkOutAt, time));
}
