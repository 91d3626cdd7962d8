import { sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import type { Dependencies } from "../../dependencies.js";
import { UnavailableError } from "../../errors.js";
import { DELETE_FILE_JOB } from "./enqueueFileDeletion.js";

/**
 * Writes a file that is deleted an hour later unless `commitPendingFile` commits. A row therefore
 * never lacks its file, and neither a rollback nor a crash leaves a file without a row.
 */
export async function writePendingFile(
  { database, fileGateway }: Dependencies,
  filePath: string,
  content: Buffer,
): Promise<void> {
  await database.execute(sql`
    select from graphile_worker.add_job(
      ${DELETE_FILE_JOB.name}, ${JSON.stringify({ filePath })},
      job_key => ${filePath}, run_at => now() + interval '1 hour'
    )
  `);
  await fileGateway.writeFile(filePath, content);
}

/** Cancels the deletion. `transaction` must be the one that inserts the row for `filePath`. */
export async function commitPendingFile(
  transaction: QueryExecutor,
  filePath: string,
): Promise<void> {
  const { rowCount } = await transaction.execute(
    sql`select from graphile_worker.remove_job(${filePath}) where attempts = 0`,
  );
  if (!rowCount) throw new UnavailableError(`Deletion of ${filePath} has already started`);
}
