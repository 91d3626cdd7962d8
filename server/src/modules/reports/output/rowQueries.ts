import { and, eq, inArray, type Query, type SQL, sql } from "drizzle-orm";
import type { PgSelect } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../../db/client.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../../db/pagination.js";
import { employees, groups } from "../../../db/schema/employees.js";
import { locations } from "../../../db/schema/locations.js";
import { vendors } from "../../../db/schema/vendors.js";
import { visits } from "../../../db/schema/visits.js";
import { getCatalog } from "../../../i18n/getCatalog.js";
import type { PageQuery } from "../../../schemas.js";
import type { ReportRow } from "../schemas.js";
import { buildCells } from "./columns.js";
import type { ReportRun } from "./ReportRun.js";
import { buildVisitCondition } from "./visitConditions.js";

/** Spreadsheets read this as a date and time in every locale. */
const CSV_TIME_PATTERN = "YYYY-MM-DD HH24:MI";

const ROW_ORDER: PageOrder = {
  sortColumn: visits.occurredAt,
  idColumn: visits.id,
  direction: "asc",
};

export async function selectRowPage(
  executor: QueryExecutor,
  run: ReportRun,
  query: PageQuery,
): Promise<Page<ReportRow>> {
  const cells = buildCells(run, getCatalog(run.locale).reports.timePattern);
  const selectedCells = run.columns.map((key) => cells[key]);
  // Choosing the page first leaves only its rows to be joined.
  const pageIds = executor
    .select({ id: visits.id })
    .from(visits)
    .where(and(buildVisitCondition(run), buildCursorCondition(ROW_ORDER, query.cursor)))
    .orderBy(...buildOrderBy(ROW_ORDER))
    .limit(query.limit + 1);
  const select = executor
    .select({
      id: visits.id,
      occurredAt: visits.occurredAt,
      cells: sql<ReportRow["cells"]>`array[${sql.join(selectedCells, sql`, `)}]`,
    })
    .from(visits)
    .$dynamic();

  addRowClauses(select, inArray(visits.id, pageIds));
  return buildPage(await select, query, ({ occurredAt }) => occurredAt);
}

/** The SQL text and parameters of the query that a CSV streams. */
export function buildCsvQuery(executor: QueryExecutor, run: ReportRun): Query {
  const cells = buildCells(run, CSV_TIME_PATTERN);
  const select = executor
    .select(Object.fromEntries(run.columns.map((key) => [key, cells[key]])))
    .from(visits)
    .$dynamic();

  addRowClauses(select, buildVisitCondition(run));
  return select.toSQL();
}

function addRowClauses(select: PgSelect, condition: SQL | undefined): void {
  select
    .innerJoin(employees, eq(employees.id, visits.employeeId))
    .innerJoin(vendors, eq(vendors.id, visits.vendorId))
    .innerJoin(locations, eq(locations.id, visits.locationId))
    .leftJoin(groups, eq(groups.id, visits.groupId))
    .where(condition)
    .orderBy(...buildOrderBy(ROW_ORDER));
}
