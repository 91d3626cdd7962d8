import { and, eq, getTableColumns, inArray, isNull, or, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { groups } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations } from "../../db/schema/locations.js";
import { accessWindows } from "../../db/schema/schedule.js";
import { vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import { type Actor, type AdminActor, isFacilityActor } from "../auth/actor.js";
import { buildLocationLimit } from "../auth/locationLimit.js";
import {
  buildEmployeeFacilityCondition,
  buildEmployeeGroupCondition,
} from "../employees/scheduleConditions.js";
import type { AccessWindow, AccessWindowChanges, AccessWindowQuery } from "./schemas.js";

const ACCESS_WINDOW_ORDER: PageOrder = {
  sortColumn: vendors.name,
  idColumn: accessWindows.id,
  direction: "asc",
};

export async function selectAccessWindowPage(
  executor: QueryExecutor,
  actor: Actor,
  query: AccessWindowQuery,
): Promise<Page<AccessWindow>> {
  const condition = and(
    query.vendorId ? eq(accessWindows.vendorId, query.vendorId) : undefined,
    query.locationId ? eq(accessWindows.locationId, query.locationId) : undefined,
    buildCursorCondition(ACCESS_WINDOW_ORDER, query.cursor),
  );
  const rows = await selectAccessWindows(executor, actor, condition, query.limit + 1);
  return buildPage(rows, query, (row) => row.vendorName);
}

export function selectAccessWindowsById(
  executor: QueryExecutor,
  actor: AdminActor,
  ids: string[],
): Promise<AccessWindow[]> {
  return selectAccessWindows(executor, actor, inArray(accessWindows.id, ids), ids.length);
}

export async function getAccessWindow(
  executor: QueryExecutor,
  actor: AdminActor,
  id: string,
): Promise<AccessWindow> {
  const [accessWindow] = await selectAccessWindowsById(executor, actor, [id]);
  if (!accessWindow) throw new NotFoundError("AccessWindow", id);
  return accessWindow;
}

export async function lockAccessWindow(
  transaction: QueryExecutor,
  actor: AdminActor,
  id: string,
): Promise<AccessWindow> {
  await transaction.select().from(accessWindows).where(eq(accessWindows.id, id)).for("update");
  return getAccessWindow(transaction, actor, id);
}

/** Returns the new IDs. */
export async function insertAccessWindows(
  executor: QueryExecutor,
  values: (typeof accessWindows.$inferInsert)[],
): Promise<string[]> {
  const rows = await executor.insert(accessWindows).values(values).returning();
  return rows.map(({ id }) => id);
}

export async function updateAccessWindowRow(
  executor: QueryExecutor,
  id: string,
  changes: AccessWindowChanges,
): Promise<void> {
  await executor.update(accessWindows).set(changes).where(eq(accessWindows.id, id));
}

export async function deleteAccessWindowRow(executor: QueryExecutor, id: string): Promise<void> {
  await executor.delete(accessWindows).where(eq(accessWindows.id, id));
}

function buildAccessWindowScope(actor: Actor): SQL | undefined {
  if (isFacilityActor(actor)) {
    return and(
      eq(accessWindows.facilityId, actor.facilityId),
      buildLocationLimit(actor, accessWindows.locationId),
    );
  }

  const vendorCondition = eq(accessWindows.vendorId, actor.vendorId);
  if (actor.role === "vendor_admin") return vendorCondition;
  return and(
    vendorCondition,
    buildEmployeeFacilityCondition(actor, accessWindows.facilityId),
    or(isNull(accessWindows.groupId), buildEmployeeGroupCondition(actor, accessWindows.groupId)),
  );
}

function selectAccessWindows(
  executor: QueryExecutor,
  actor: Actor,
  condition: SQL | undefined,
  limit: number,
): Promise<AccessWindow[]> {
  return executor
    .select({
      ...getTableColumns(accessWindows),
      facilityName: facilities.name,
      locationName: locations.name,
      vendorName: vendors.name,
      groupName: groups.name,
    })
    .from(accessWindows)
    .innerJoin(facilities, eq(facilities.id, accessWindows.facilityId))
    .innerJoin(locations, eq(locations.id, accessWindows.locationId))
    .innerJoin(vendors, eq(vendors.id, accessWindows.vendorId))
    .leftJoin(groups, eq(groups.id, accessWindows.groupId))
    .where(and(buildAccessWindowScope(actor), condition))
    .orderBy(...buildOrderBy(ACCESS_WINDOW_ORDER))
    .limit(limit);
}
