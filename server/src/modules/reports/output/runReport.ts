import type { RequestContext } from "../../../dependencies.js";
import type { PageQuery } from "../../../schemas.js";
import type { ResolvedReport } from "../resolveReport.js";
import type { ReportResult } from "../schemas.js";
import { listColumns } from "./columns.js";
import { createRun } from "./ReportRun.js";
import { selectRowPage } from "./rowQueries.js";
import { getReportSummary, selectHoursByDay } from "./summaryQueries.js";

/** Returns one page of rows, with the totals of the whole report. */
export async function runReport(
  context: RequestContext,
  report: ResolvedReport,
  query: PageQuery,
): Promise<ReportResult> {
  const run = createRun(context, report);
  const [summary, hoursByDay, page] = await Promise.all([
    getReportSummary(context.database, run),
    selectHoursByDay(context.database, run),
    selectRowPage(context.database, run, query),
  ]);

  return {
    name: run.name,
    period: run.period,
    fromDate: run.dates?.fromDate ?? null,
    toDate: run.dates?.toDate ?? null,
    timezone: run.timezone,
    generatedAt: run.currentTime,
    ...summary,
    hoursByDay,
    columns: listColumns(run),
    ...page,
  };
}
