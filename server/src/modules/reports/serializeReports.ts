import type { QueryExecutor } from "../../db/client.js";
import { getRunInstant } from "./deliverySchedule.js";
import { loadFilterRecords, summarizeFilters } from "./filterSummary.js";
import type { ScopedReportRow } from "./queries.js";
import { applyLocationLimit } from "./resolveReport.js";
import type { SavedReport } from "./schemas.js";

export async function serializeReports(
  executor: QueryExecutor,
  rows: ScopedReportRow[],
): Promise<SavedReport[]> {
  const filterRecords = await loadFilterRecords(executor, rows.map(applyLocationLimit));

  return rows.map((row) => ({
    ...row,
    filterSummary: summarizeFilters(applyLocationLimit(row), filterRecords),
    nextRunAt: row.nextRunDate ? getRunInstant(row.nextRunDate, row.timezone) : null,
    lastFailedAt: row.failedRecipients.length > 0 ? row.lastFailedAt : null,
  }));
}
