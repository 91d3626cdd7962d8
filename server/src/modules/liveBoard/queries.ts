import { and, eq, type SQL, sql } from "drizzle-orm";
import { buildLookup } from "../../db/buildLookup.js";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery, type PreparableQuery } from "../../db/definePreparedQuery.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { employees } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { vendors } from "../../db/schema/vendors.js";
import { type VisitFlag, visits } from "../../db/schema/visits.js";
import { buildNameSearchCondition } from "../employees/conditions.js";
import type { LiveBoardQuery, OnSiteVisit } from "./schemas.js";

interface OnSiteRow extends Omit<OnSiteVisit, "assignments" | "flag" | "isOverdue"> {
  employeeId: string;
  groupId: string | null;
  flags: VisitFlag[];
}

interface BoardScope {
  facilityId: string;
  /** Empty for every location. */
  locationIds: string[];
}

const BOARD_ORDER: PageOrder = {
  sortColumn: visits.decidedAt,
  idColumn: visits.id,
  direction: "desc",
};

/** Every visit event makes each open board refetch this page. */
const selectFirstPage = definePreparedQuery("select_live_board", buildBoardQuery);

export async function selectOnSitePage(
  executor: QueryExecutor,
  scope: BoardScope,
  query: LiveBoardQuery,
): Promise<Page<OnSiteRow>> {
  const values = { ...scope, rowCount: query.limit + 1 };
  const condition = and(
    query.search ? buildEmployeeNameCondition(query.search) : undefined,
    buildCursorCondition(BOARD_ORDER, query.cursor),
  );
  const rows = condition
    ? await buildBoardQuery(executor, condition).execute(values)
    : await selectFirstPage(executor, values);
  return buildPage(rows, query, (row) => row.decidedAt);
}

function buildBoardQuery(executor: QueryExecutor, condition?: SQL): PreparableQuery<OnSiteRow[]> {
  const locationIds = sql`${sql.placeholder("locationIds")}::uuid[]`;

  return executor
    .select({
      id: visits.id,
      locationId: visits.locationId,
      locationName: buildLookup(locations.name, visits.locationId),
      vendorName: buildLookup(vendors.name, visits.vendorId),
      employeeId: visits.employeeId,
      employeeName: buildLookup(employees.fullName, visits.employeeId),
      groupId: visits.groupId,
      portraitId: visits.portraitId,
      flags: visits.flags,
      isAutoCheckOutEnabled: visits.isAutoCheckOutEnabled,
      // The column is nullable, but every granted visit has a value.
      decidedAt: sql`${visits.decidedAt}`.mapWith(visits.decidedAt),
    })
    .from(visits)
    .where(
      and(
        eq(visits.facilityId, sql.placeholder("facilityId")),
        eq(visits.state, "granted").inlineParams(),
        sql`(${locationIds} = '{}' or ${visits.locationId} = any(${locationIds}))`,
        condition,
      ),
    )
    .orderBy(...buildOrderBy(BOARD_ORDER))
    .limit(sql.placeholder("rowCount"));
}

function buildEmployeeNameCondition(search: string): SQL {
  const employeeIds = sql`select ${employees.id} from ${employees} where ${buildNameSearchCondition(search)}`;
  return sql`${visits.employeeId} in (${employeeIds})`;
}
