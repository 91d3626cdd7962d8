import { addAbortSignal, pipeline, type Readable } from "node:stream";
import { type Stringifier, stringify } from "csv-stringify";
import type { Query } from "drizzle-orm";
import QueryStream from "pg-query-stream";
import { MINUTE_MS } from "../utils/durations.js";
import type { Database } from "./client.js";

export const CSV_CONTENT_TYPE = "text/csv; charset=utf-8";

const BATCH_ROW_COUNT = 500;
/** Bounds how long a consumer that stops reading can hold a pooled connection. */
const STREAM_TIMEOUT_MS = 10 * MINUTE_MS;

/**
 * Streams the rows of `query`, which is a select's `toSQL()`, under `headers`. Values are written as
 * PostgreSQL returns them, so `query` must format them as text. The stream holds a pooled
 * connection until it ends or is destroyed.
 */
export async function streamCsv(
  database: Database,
  query: Query,
  headers: string[],
): Promise<Readable> {
  const client = await database.$client.connect();
  const rows = client.query(
    new QueryStream(query.sql, query.params, { rowMode: "array", batchSize: BATCH_ROW_COUNT }),
  );
  const csv = createCsvWriter(headers);

  // An interrupted connection may still have an open cursor, so it is closed instead of reused.
  pipeline(rows, csv, (error) => client.release(Boolean(error)));
  return addAbortSignal(AbortSignal.timeout(STREAM_TIMEOUT_MS), csv);
}

/** Takes rows as arrays. Text that a spreadsheet would run as a formula is escaped. */
export function createCsvWriter(headers: string[]): Stringifier {
  const csv = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: "windows",
    // Spreadsheets also end a record at a lone CR or LF, and in some locales a cell at a semicolon.
    quoted_match: /[\r\n;]/,
  });
  csv.write(headers);
  return csv;
}
