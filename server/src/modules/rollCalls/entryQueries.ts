import { and, eq, getTableColumns, isNull, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { employees } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations } from "../../db/schema/locations.js";
import {
  rollCallEntries,
  type RollCallEntryRow,
  type RollCallRow,
  rollCalls,
} from "../../db/schema/rollCalls.js";
import { vendors } from "../../db/schema/vendors.js";
import { visits } from "../../db/schema/visits.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { EmployeeActor, FacilityActor } from "../auth/actor.js";
import { buildLocationLimit } from "../auth/locationLimit.js";
import type { OwnRollCallEntry } from "./schemas.js";

export type EntryActor = FacilityActor | EmployeeActor;

const OWN_ENTRY_ORDER: PageOrder = {
  sortColumn: rollCalls.startedAt,
  idColumn: rollCallEntries.id,
  direction: "desc",
};

/** Requires a join with `rollCalls`. */
function buildEntryScope(actor: EntryActor): SQL | undefined {
  if (actor.role === "employee") return eq(rollCallEntries.employeeId, actor.employeeId);
  return and(
    eq(rollCalls.facilityId, actor.facilityId),
    buildLocationLimit(actor, rollCallEntries.locationId),
  );
}

/** Inserts one entry for each granted visit at any location of the facility. */
export function insertOnSiteEntries(
  executor: QueryExecutor,
  rollCall: RollCallRow,
): Promise<RollCallEntryRow[]> {
  // `insert … select` requires every column, in the table's order.
  const onSiteEntries = executor
    .select({
      id: sql`gen_random_uuid()`.as("id"),
      rollCallId: sql`${rollCall.id}::uuid`.as("roll_call_id"),
      employeeId: visits.employeeId,
      employeeName: employees.fullName,
      portraitId: visits.portraitId,
      vendorId: visits.vendorId,
      vendorName: vendors.name,
      locationId: visits.locationId,
      locationName: locations.name,
      isSafe: sql`false`.as("is_safe"),
      markedAt: sql`null`.as("marked_at"),
      markedByName: sql`null`.as("marked_by_name"),
    })
    .from(visits)
    .innerJoin(employees, eq(employees.id, visits.employeeId))
    .innerJoin(vendors, eq(vendors.id, visits.vendorId))
    .innerJoin(locations, eq(locations.id, visits.locationId))
    .where(and(eq(visits.facilityId, rollCall.facilityId), eq(visits.state, "granted")));
  return executor.insert(rollCallEntries).select(onSiteEntries).returning();
}

export function selectEntries(
  executor: QueryExecutor,
  actor: FacilityActor,
  rollCallId: string,
): Promise<RollCallEntryRow[]> {
  const { vendorName, vendorId, employeeName, id } = rollCallEntries;
  return executor
    .select(getTableColumns(rollCallEntries))
    .from(rollCallEntries)
    .innerJoin(rollCalls, eq(rollCalls.id, rollCallEntries.rollCallId))
    .where(and(eq(rollCalls.id, rollCallId), buildEntryScope(actor)))
    .orderBy(vendorName, vendorId, employeeName, id);
}

/** Not scoped: covers every location. */
export async function selectEmployeeIds(
  executor: QueryExecutor,
  rollCallId: string,
): Promise<string[]> {
  const entries = await executor
    .select({ employeeId: rollCallEntries.employeeId })
    .from(rollCallEntries)
    .where(eq(rollCallEntries.rollCallId, rollCallId));
  return entries.map(({ employeeId }) => employeeId);
}

/** The employee's entries in the roll calls that have not ended. */
export async function selectOwnEntryPage(
  executor: QueryExecutor,
  actor: EmployeeActor,
  query: PageQuery,
): Promise<Page<OwnRollCallEntry>> {
  const rows = await executor
    .select({
      ...getTableColumns(rollCallEntries),
      facilityName: facilities.name,
      timezone: facilities.timezone,
      startedAt: rollCalls.startedAt,
    })
    .from(rollCallEntries)
    .innerJoin(rollCalls, eq(rollCalls.id, rollCallEntries.rollCallId))
    .innerJoin(facilities, eq(facilities.id, rollCalls.facilityId))
    .where(
      and(
        buildEntryScope(actor),
        isNull(rollCalls.endedAt),
        buildCursorCondition(OWN_ENTRY_ORDER, query.cursor),
      ),
    )
    .orderBy(...buildOrderBy(OWN_ENTRY_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.startedAt);
}

export async function lockEntry(
  transaction: QueryExecutor,
  actor: EntryActor,
  entryId: string,
): Promise<{ entry: RollCallEntryRow; rollCall: RollCallRow }> {
  const [row] = await transaction
    .select({ entry: rollCallEntries, rollCall: rollCalls })
    .from(rollCallEntries)
    .innerJoin(rollCalls, eq(rollCalls.id, rollCallEntries.rollCallId))
    .where(and(eq(rollCallEntries.id, entryId), buildEntryScope(actor)))
    .for("update", { of: rollCallEntries });
  if (!row) throw new NotFoundError("Roll call entry", entryId);
  return row;
}

export async function updateEntryRow(
  executor: QueryExecutor,
  entryId: string,
  changes: Partial<RollCallEntryRow>,
): Promise<RollCallEntryRow> {
  return getSingleRow(
    await executor
      .update(rollCallEntries)
      .set(changes)
      .where(eq(rollCallEntries.id, entryId))
      .returning(),
  );
}
