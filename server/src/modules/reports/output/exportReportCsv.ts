import type { Readable } from "node:stream";
import type { Database } from "../../../db/client.js";
import { CSV_CONTENT_TYPE, streamCsv } from "../../../db/streamCsv.js";
import type { RequestContext } from "../../../dependencies.js";
import { FileResponse } from "../../../http/fileResponse.js";
import { getLocalDate } from "../../../utils/zonedTime.js";
import type { ResolvedReport } from "../resolveReport.js";
import { listColumns } from "./columns.js";
import { createRun, type ReportRun } from "./ReportRun.js";
import { buildCsvQuery } from "./rowQueries.js";

const MAX_FILE_TITLE_LENGTH = 60;

export async function exportReportCsv(
  context: RequestContext,
  report: ResolvedReport,
): Promise<FileResponse> {
  const run = createRun(context, report);
  const content = await streamReportCsv(context.database, run);
  return new FileResponse(CSV_CONTENT_TYPE, content, buildCsvFileName(run));
}

export function streamReportCsv(database: Database, run: ReportRun): Promise<Readable> {
  const headers = listColumns(run).map(({ header }) => header);
  return streamCsv(database, buildCsvQuery(database, run), headers);
}

export function buildCsvFileName({ name, dates, currentTime, timezone }: ReportRun): string {
  const words = name.slice(0, MAX_FILE_TITLE_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [];
  const date = dates?.fromDate ?? getLocalDate(currentTime, timezone);
  return `${[...words, date].join("-")}.csv`;
}
