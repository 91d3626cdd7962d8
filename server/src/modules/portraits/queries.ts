import { and, eq, getTableColumns, not, or, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { employees, type PortraitRow, portraits } from "../../db/schema/employees.js";
import { visits } from "../../db/schema/visits.js";
import { NotFoundError } from "../../errors.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";
import { buildLocationLimit } from "../auth/locationLimit.js";
import { buildEmployeeScope } from "../employees/conditions.js";

/** True for a portrait that is shown on a visit matching `visitFilter`. */
function buildVisitCondition(visitFilter?: SQL): SQL {
  const condition = and(
    eq(visits.employeeId, portraits.employeeId),
    eq(visits.portraitId, portraits.id),
    visitFilter,
  );
  return sql`exists (select from ${visits} where ${condition})`;
}

/** A facility sees a submitted employee's current portrait, and the portraits on its own visits. */
function buildPortraitScope(actor: Actor): SQL | undefined {
  if (!isFacilityActor(actor)) return buildEmployeeScope(actor);
  return or(
    and(eq(employees.portraitId, portraits.id), buildEmployeeScope(actor)),
    buildVisitCondition(
      and(eq(visits.facilityId, actor.facilityId), buildLocationLimit(actor, visits.locationId)),
    ),
  );
}

export async function getPortraitRow(
  executor: QueryExecutor,
  actor: Actor,
  portraitId: string,
): Promise<PortraitRow> {
  const [portrait] = await executor
    .select(getTableColumns(portraits))
    .from(portraits)
    .innerJoin(employees, eq(employees.id, portraits.employeeId))
    .where(and(eq(portraits.id, portraitId), buildPortraitScope(actor)));
  if (!portrait) throw new NotFoundError("Portrait", portraitId);
  return portrait;
}

/** Returns false, and changes nothing, when a portrait with that ID exists. */
export async function insertPortrait(
  executor: QueryExecutor,
  values: PortraitRow,
): Promise<boolean> {
  const rows = await executor.insert(portraits).values(values).onConflictDoNothing().returning();
  return rows.length > 0;
}

/** Deletes and returns the employee's portraits, except those that a visit shows. */
export function deleteUnusedPortraits(
  executor: QueryExecutor,
  employeeId: string,
): Promise<PortraitRow[]> {
  return executor
    .delete(portraits)
    .where(and(eq(portraits.employeeId, employeeId), not(buildVisitCondition())))
    .returning();
}
