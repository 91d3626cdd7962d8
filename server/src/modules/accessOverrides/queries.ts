import { and, eq, getTableColumns, gt, isNull, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { type AccessOverrideRow, accessOverrides } from "../../db/schema/accessOverrides.js";
import { employees } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { AdminActor } from "../auth/actor.js";
import { buildLocationLimit } from "../auth/locationLimit.js";
import type { AccessOverride } from "./schemas.js";

const OVERRIDE_ORDER: PageOrder = {
  sortColumn: accessOverrides.end,
  idColumn: accessOverrides.id,
  direction: "asc",
};

/** The running and upcoming overrides. */
export async function selectCurrentOverridePage(
  executor: QueryExecutor,
  actor: AdminActor,
  query: PageQuery,
  currentTime: Date,
): Promise<Page<AccessOverride>> {
  const condition = and(
    gt(accessOverrides.end, currentTime),
    isNull(accessOverrides.revokedAt),
    buildCursorCondition(OVERRIDE_ORDER, query.cursor),
  );
  const rows = await selectOverrides(executor, actor, condition, query.limit + 1);
  return buildPage(rows, query, (row) => row.end);
}

export async function getOverride(
  executor: QueryExecutor,
  actor: AdminActor,
  overrideId: string,
): Promise<AccessOverride> {
  const [override] = await selectOverrides(executor, actor, eq(accessOverrides.id, overrideId), 1);
  if (!override) throw new NotFoundError("Access override", overrideId);
  return override;
}

export async function insertOverride(
  executor: QueryExecutor,
  values: typeof accessOverrides.$inferInsert,
): Promise<AccessOverrideRow> {
  return getSingleRow(await executor.insert(accessOverrides).values(values).returning());
}

export async function markOverrideRevoked(
  executor: QueryExecutor,
  overrideId: string,
  revokedAt: Date,
): Promise<void> {
  await executor
    .update(accessOverrides)
    .set({ revokedAt })
    .where(eq(accessOverrides.id, overrideId));
}

function selectOverrides(
  executor: QueryExecutor,
  actor: AdminActor,
  condition: SQL | undefined,
  rowCount: number,
): Promise<AccessOverride[]> {
  return executor
    .select({
      ...getTableColumns(accessOverrides),
      locationName: locations.name,
      vendorId: vendors.id,
      vendorName: vendors.name,
      employeeName: employees.fullName,
      portraitId: employees.portraitId,
    })
    .from(accessOverrides)
    .innerJoin(locations, eq(locations.id, accessOverrides.locationId))
    .innerJoin(employees, eq(employees.id, accessOverrides.employeeId))
    .innerJoin(vendors, eq(vendors.id, employees.vendorId))
    .where(
      and(
        eq(accessOverrides.facilityId, actor.facilityId),
        buildLocationLimit(actor, accessOverrides.locationId),
        condition,
      ),
    )
    .orderBy(...buildOrderBy(OVERRIDE_ORDER))
    .limit(rowCount);
}
