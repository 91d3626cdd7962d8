import { count, desc, eq, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../../db/client.js";
import { vendors } from "../../../db/schema/vendors.js";
import { visits } from "../../../db/schema/visits.js";
import { loadFilterRecords, summarizeFilters } from "../filterSummary.js";
import { listDates } from "../periods.js";
import type { DayTotal, ReportSummary, VendorTotal } from "../schemas.js";
import type { ReportRun } from "./ReportRun.js";
import { buildDuration, buildVisitCondition, convertToHours } from "./visitConditions.js";

/** Hours are unrounded. */
export async function getReportSummary(
  executor: QueryExecutor,
  run: ReportRun,
): Promise<ReportSummary> {
  const filterRecords = await loadFilterRecords(executor, [run.filters]);
  const hoursByVendor = await selectHoursByVendor(executor, run);

  return {
    filterSummary: summarizeFilters(run.filters, filterRecords),
    totals: {
      hours: hoursByVendor.reduce((total, { hours }) => total + hours, 0),
      visitCount: hoursByVendor.reduce((total, { visitCount }) => total + visitCount, 0),
      vendorCount: hoursByVendor.length,
    },
    hoursByVendor,
  };
}

/** All hours of a visit count toward the day of its grant. */
export async function selectHoursByDay(
  executor: QueryExecutor,
  run: ReportRun,
): Promise<DayTotal[]> {
  if (run.dates === null) return [];

  const localDate = sql<string>`(${visits.occurredAt} at time zone ${run.timezone})::date`.as(
    "local_date",
  );
  const rows = await executor
    .select({ date: localDate, hours: sumHours(run) })
    .from(visits)
    .where(buildVisitCondition(run))
    .groupBy(({ date }) => date);

  const hoursByDate = new Map(rows.map(({ date, hours }) => [date, hours]));
  return listDates(run.dates).map((date) => ({ date, hours: hoursByDate.get(date) ?? 0 }));
}

function selectHoursByVendor(executor: QueryExecutor, run: ReportRun): Promise<VendorTotal[]> {
  return executor
    .select({
      vendorId: vendors.id,
      vendorName: vendors.name,
      hours: sumHours(run).as("hours"),
      visitCount: count(),
    })
    .from(visits)
    .innerJoin(vendors, eq(vendors.id, visits.vendorId))
    .where(buildVisitCondition(run))
    .groupBy(vendors.id)
    .orderBy(({ hours }) => [desc(hours), vendors.name]);
}

function sumHours(run: ReportRun): SQL<number> {
  return sql`coalesce(${convertToHours(sql`sum(${buildDuration(run)})`)}, 0)`.mapWith(Number);
}
