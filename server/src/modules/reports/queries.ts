import { and, eq, getTableColumns, lte, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { facilities, facilityUsers } from "../../db/schema/facilities.js";
import { type SavedReportRow, savedReports } from "../../db/schema/reports.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { AdminActor } from "../auth/actor.js";
import { hasLocationLimit } from "../auth/locationLimit.js";
import { DELIVERY_HOUR } from "./deliverySchedule.js";

/** The visits that a report may contain. */
export interface ReportScope {
  facilityId: string;
  facilityName: string;
  timezone: string;
  /** An empty array means every location of the facility. */
  locationLimit: string[];
}

export type ScopedReportRow = SavedReportRow & ReportScope;

interface ReportSelect extends PromiseLike<ScopedReportRow[]> {
  limit: (rowCount: number) => Promise<ScopedReportRow[]>;
  for: (strength: "update", config: { of: typeof savedReports }) => Promise<ScopedReportRow[]>;
}

const REPORT_ORDER: PageOrder = {
  sortColumn: savedReports.name,
  idColumn: savedReports.id,
  direction: "asc",
};

const LOCATION_LIMIT: SQL<string[]> =
  sql`coalesce(${facilityUsers.locationIds}, ${savedReports.lastOwnerLocationIds})`;

export async function selectReportPage(
  executor: QueryExecutor,
  actor: AdminActor,
  query: PageQuery,
): Promise<Page<ScopedReportRow>> {
  const condition = and(buildActorScope(actor), buildCursorCondition(REPORT_ORDER, query.cursor));
  const rows = await selectReports(executor, condition).limit(query.limit + 1);
  return buildPage(rows, query, ({ name }) => name);
}

export async function getReportRow(
  executor: QueryExecutor,
  actor: AdminActor,
  reportId: string,
): Promise<ScopedReportRow> {
  const condition = and(eq(savedReports.id, reportId), buildActorScope(actor));
  const [report] = await selectReports(executor, condition);
  if (!report) throw new NotFoundError("Report", reportId);
  return report;
}

export async function lockReport(
  transaction: QueryExecutor,
  actor: AdminActor,
  reportId: string,
): Promise<ScopedReportRow> {
  const condition = and(eq(savedReports.id, reportId), buildActorScope(actor));
  const [report] = await selectReports(transaction, condition).for("update", { of: savedReports });
  if (!report) throw new NotFoundError("Report", reportId);
  return report;
}

/** For jobs, which have no actor. */
export async function findReportById(
  executor: QueryExecutor,
  reportId: string,
): Promise<ScopedReportRow | undefined> {
  const [report] = await selectReports(executor, eq(savedReports.id, reportId));
  return report;
}

export function lockDueReports(
  transaction: QueryExecutor,
  currentTime: Date,
): Promise<ScopedReportRow[]> {
  const localRunTime = sql`${savedReports.nextRunDate} + make_time(${DELIVERY_HOUR}, 0, 0)`;
  const isDue = lte(sql`(${localRunTime}) at time zone ${facilities.timezone}`, currentTime);
  return selectReports(transaction, isDue).for("update", { of: savedReports });
}

export async function insertReport(
  executor: QueryExecutor,
  values: typeof savedReports.$inferInsert,
): Promise<SavedReportRow> {
  return getSingleRow(await executor.insert(savedReports).values(values).returning());
}

export async function updateReportRow(
  executor: QueryExecutor,
  reportId: string,
  changes: PgUpdateSetSource<typeof savedReports>,
): Promise<void> {
  await executor.update(savedReports).set(changes).where(eq(savedReports.id, reportId));
}

export async function deleteReportRow(executor: QueryExecutor, reportId: string): Promise<void> {
  await executor.delete(savedReports).where(eq(savedReports.id, reportId));
}

/** An admin with a location limit sees only their own reports, since another's may cover more. */
function buildActorScope(actor: AdminActor): SQL | undefined {
  return and(
    eq(savedReports.facilityId, actor.facilityId),
    hasLocationLimit(actor) ? eq(savedReports.ownerId, actor.membershipId) : undefined,
  );
}

function selectReports(executor: QueryExecutor, condition: SQL | undefined): ReportSelect {
  return executor
    .select({
      ...getTableColumns(savedReports),
      facilityName: facilities.name,
      timezone: facilities.timezone,
      locationLimit: LOCATION_LIMIT,
    })
    .from(savedReports)
    .innerJoin(facilities, eq(facilities.id, savedReports.facilityId))
    .leftJoin(facilityUsers, eq(facilityUsers.id, savedReports.ownerId))
    .where(condition)
    .orderBy(...buildOrderBy(REPORT_ORDER));
}
