import {
  and,
  eq,
  getTableColumns,
  inArray,
  not,
  type Placeholder,
  type SQL,
  sql,
} from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery, type PreparableQuery } from "../../db/definePreparedQuery.js";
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
import { type Actor, type FacilityActor, isFacilityActor } from "../auth/actor.js";
import { buildLocationLimit, hasLocationLimit } from "../auth/locationLimit.js";
import { buildNameSearchCondition } from "../employees/conditions.js";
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
  limit: (rowCount: number | Placeholder) => PreparableQuery<NamedVisitRow[]>;
  for: (strength: "update", config: { of: typeof visits }) => PreparableQuery<NamedVisitRow[]>;
}

// Planning five joins would take PostgreSQL longer than running these subqueries for a whole page.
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

const selectLiveBoard = definePreparedQuery("select_live_board", (executor) =>
  selectVisits(
    executor,
    and(
      eq(visits.facilityId, sql.placeholder("facilityId")),
      eq(visits.state, "granted").inlineParams(),
    ),
  ).limit(sql.placeholder("rowCount")),
);

export async function selectVisitPage(
  executor: QueryExecutor,
  actor: Actor,
  query: VisitQuery,
): Promise<Page<NamedVisitRow>> {
  const rowCount = query.limit + 1;
  const rows =
    isFacilityActor(actor) && isWholeLiveBoard(actor, query)
      ? await selectLiveBoard(executor, { facilityId: actor.facilityId, rowCount })
      : await selectVisits(executor, buildVisitFilter(actor, query)).limit(rowCount);
  return buildPage(rows, query, (row) => row.requestedAt);
}

/** Every visit event in the facility refetches this page, so it has a prepared query. */
function isWholeLiveBoard(actor: FacilityActor, query: VisitQuery): boolean {
  const hasOtherFilter = Object.keys(query).some((name) => name !== "state" && name !== "limit");
  return query.state === "granted" && !hasOtherFilter && !hasLocationLimit(actor);
}

function buildVisitFilter(actor: Actor, query: VisitQuery): SQL | undefined {
  const { search, state, locationId, employeeId, hasFailures } = query;
  return and(
    buildVisitScope(actor),
    search ? buildEmployeeNameCondition(search) : undefined,
    state ? inArray(visits.state, [state].flat()) : undefined,
    locationId ? eq(visits.locationId, locationId) : undefined,
    employeeId ? eq(visits.employeeId, employeeId) : undefined,
    hasFailures === true ? HAS_FAILURES : undefined,
    hasFailures === false ? not(HAS_FAILURES) : undefined,
    buildCursorCondition(VISIT_ORDER, query.cursor),
  );
}

function buildEmployeeNameCondition(search: string): SQL {
  const employeeIds = sql`select ${employees.id} from ${employees} where ${buildNameSearchCondition(search)}`;
  return sql`${visits.employeeId} in (${employeeIds})`;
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

/** The value of `column` in the row that `foreignKey` references. */
function buildLookup<Value = string>(column: PgColumn, foreignKey: PgColumn): SQL<Value> {
  // Drizzle omits the table names of a single-table select's columns, unless they are nested.
  const subquery = sql`select ${column} from ${column.table} where id = ${foreignKey}`;
  return sql`(${subquery})`;
}
