import { sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { documents } from "../../db/schema/documents.js";
import { portraits } from "../../db/schema/employees.js";

export const BACKUP_LOCK_NAME = "backup";

export async function isBackupRunning(executor: QueryExecutor): Promise<boolean> {
  const { rowCount } = await executor.execute(
    sql`select where pg_try_advisory_xact_lock_shared(hashtext(${BACKUP_LOCK_NAME}))`,
  );
  return rowCount === 0;
}

/** Returns an ID with which another session reads what `transaction` reads, while it is open. */
export async function exportSnapshot(transaction: QueryExecutor): Promise<string> {
  const { rows } = await transaction.execute<{ id: string }>(
    sql`select pg_export_snapshot() as id`,
  );
  return getSingleRow(rows).id;
}

export async function listStoredFilePaths(executor: QueryExecutor): Promise<string[]> {
  const rows = await union(
    executor.select({ filePath: documents.filePath }).from(documents),
    executor.select({ filePath: portraits.filePath }).from(portraits),
    executor.select({ filePath: portraits.thumbnailPath }).from(portraits),
  );
  return rows.map(({ filePath }) => filePath);
}

export function countTables(executor: QueryExecutor): Promise<number> {
  return executor.$count(
    sql`pg_tables`,
    sql`schemaname not in ('pg_catalog', 'information_schema')`,
  );
}
