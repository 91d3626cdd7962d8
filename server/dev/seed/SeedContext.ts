import { randomUUID } from "node:crypto";
import type { InferInsertModel, InferSelectModel } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Temporal } from "temporal-polyfill";
import type { QueryExecutor } from "../../src/db/client.js";
import { getSingleRow } from "../../src/db/getSingleRow.js";
import type { FileGateway } from "../../src/gateways/files/FileGateway.js";

export interface SeedContext {
  transaction: QueryExecutor;
  fileGateway: FileGateway;
  currentTime: Date;
  /** Midnight at the start of the sample facility's current day. */
  startOfToday: Temporal.ZonedDateTime;
}

export async function insertRow<Table extends PgTable>(
  { transaction }: SeedContext,
  table: Table,
  values: InferInsertModel<Table>,
): Promise<InferSelectModel<Table>> {
  return getSingleRow(
    (await transaction.insert(table).values(values).returning()) as InferSelectModel<Table>[],
  );
}

/** Returns the stored file's path. */
export async function storeFile({ fileGateway }: SeedContext, content: Buffer): Promise<string> {
  const filePath = `samples/${randomUUID()}`;
  await fileGateway.writeFile(filePath, content);
  return filePath;
}

export function getRelativeDate({ startOfToday }: SeedContext, dayOffset: number): string {
  return startOfToday.add({ days: dayOffset }).toPlainDate().toString();
}
