import type { RequestContext } from "../../../dependencies.js";
import { ConflictError } from "../../../errors.js";
import { FileResponse } from "../../../http/fileResponse.js";
import type { ResolvedReport } from "../resolveReport.js";
import { renderPrintHtml } from "./renderHtml.js";
import { createRun } from "./ReportRun.js";
import { selectRowPage } from "./rowQueries.js";
import { getReportSummary } from "./summaryQueries.js";

/** About 150 pages, all of which a phone lays out in memory. */
const MAX_PRINT_ROW_COUNT = 5000;

/** A report past the limit is refused, never truncated. */
export async function printReport(
  context: RequestContext,
  report: ResolvedReport,
): Promise<FileResponse> {
  const run = createRun(context, report);
  const [summary, page] = await Promise.all([
    getReportSummary(context.database, run),
    selectRowPage(context.database, run, { limit: MAX_PRINT_ROW_COUNT }),
  ]);
  if (page.nextCursor !== null) {
    throw new ConflictError(
      "report_too_long_to_print",
      `A printed report must have at most ${MAX_PRINT_ROW_COUNT} rows, found ${summary.totals.visitCount}`,
      { maxRowCount: MAX_PRINT_ROW_COUNT },
    );
  }

  const html = renderPrintHtml(run, summary, page.items);
  return new FileResponse("text/html; charset=utf-8", Buffer.from(html));
}
