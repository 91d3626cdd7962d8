import { and, eq, getTableColumns, inArray, not, type SQL, sql } from "drizzle-orm";
import { buildLookup } from "../../db/buildLookup.js";
import type { QueryExecutor } from "../../db/client.js";
import type { PreparableQuery } from "../../db/definePreparedQuery.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { employees, groups } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations } from "../../db/schema/locations.js";
import { vendors } from "../../db/schema/vendors.js";
import { type VisitRow, visits } from "../../db/schema/visits.js";
import { NotFoundError } from "../../errors.js";
import type { Actor } from "../auth/actor.js";
import { buildLocationLimit } from "../auth/locationLimit.js";
import type { VisitQuery } from "./schemas.js";

export interface NamedVisitRow extends VisitRow {
  facilityName: string;
  timezone: string;
  locationName: string;
  vendorName: string;
  employeeName: string;
  groupName: string | null;
}

interface NamedVisitSelect extends PromiseLike<NamedVisitRow[]> {
  limit: (rowCount: number) => Promise<NamedVisitRow[]>;
  for: (strength: "update", config: { of: typeof visits }) => PreparableQuery<NamedVisitRow[]>;
}

const NAMED_VISIT_COLUMNS = {
  ...getTableColumns(visits),
  facilityName: buildLookup(facilities.name, visits.facilityId),
  timezone: buildLookup(facilities.timezone, visits.facilityId),
  locationName: buildLookup(locations.name, visits.locationId),
  vendorName: buildLookup(vendors.name, visits.vendorId),
  employeeName: buildLookup(employees.fullName, visits.employeeId),
  groupName: buildLookup<string | null>(groups.name, visits.groupId),
};

const VISIT_ORDER: PageOrder = {
  sortColumn: visits.requestedAt,
  idColumn: visits.id,
  direction: "desc",
};

/** Selects the visits that raised an alarm, whatever their later state. */
export const HAS_FAILURES = sql`${visits.failures} <> '[]'`;

/** The visits that `actor` may see. */
export function buildVisitScope(actor: Actor): SQL | undefined {
  if (actor.role === "employee") return eq(visits.employeeId, actor.employeeId);
  if (actor.role === "vendor_admin") return eq(visits.vendorId, actor.vendorId);
  return and(eq(visits.facilityId, actor.facilityId), buildLocationLimit(actor, visits.locationId));
}

export async function selectVisitPage(
  executor: QueryExecutor,
  actor: Actor,
  query: VisitQuery,
): Promise<Page<NamedVisitRow>> {
  const rows = await selectVisits(executor, buildVisitFilter(actor, query)).limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.requestedAt);
}

function buildVisitFilter(actor: Actor, query: VisitQuery): SQL | undefined {
  const { state, employeeId, hasFailures } = query;
  return and(
    buildVisitScope(actor),
    state ? inArray(visits.state, [state].flat()) : undefined,
    employeeId ? eq(visits.employeeId, employeeId) : undefined,
    hasFailures === true ? HAS_FAILURES : undefined,
    hasFailures === false ? not(HAS_FAILURES) : undefined,
    buildCursorCondition(VISIT_ORDER, query.cursor),
  );
}

export async function getVisitRow(
  executor: QueryExecutor,
  actor: Actor,
  visitId: string,
): Promise<NamedVisitRow> {
  const [visit] = await selectVisits(executor, and(eq(visits.id, visitId), buildVisitScope(actor)));
  if (!visit) throw new NotFoundError("Visit", visitId);
  return visit;
}

export async function lockVisit(
  transaction: QueryExecutor,
  actor: Actor,
  visitId: string,
): Promise<NamedVisitRow> {
  const [visit] = await lockVisits(
    transaction,
    and(eq(visits.id, visitId), buildVisitScope(actor)),
  );
  if (!visit) throw new NotFoundError("Visit", visitId);
  return visit;
}

export function lockVisits(
  transaction: QueryExecutor,
  condition: SQL | undefined,
): Promise<NamedVisitRow[]> {
  return selectVisits(transaction, condition).for("update", { of: visits });
}

export async function updateVisitRow(
  executor: QueryExecutor,
  visitId: string,
  changes: Partial<VisitRow>,
): Promise<VisitRow> {
  return getSingleRow(
    await executor.update(visits).set(changes).where(eq(visits.id, visitId)).returning(),
  );
}

export function selectVisits(
  executor: QueryExecutor,
  condition: SQL | undefined,
): NamedVisitSelect {
  return executor
    .select(NAMED_VISIT_COLUMNS)
    .from(visits)
    .where(condition)
    .orderBy(...buildOrderBy(VISIT_ORDER));
}
