import { pipeline } from "node:stream/promises";
import {
  type BackupDependencies,
  getBackupPaths,
  manifestSchema,
  readEntry,
} from "./backupFormat.js";
import { mapInBatches } from "./mapInBatches.js";
import { countTables } from "./queries.js";
import { runPostgresTool } from "./runPostgresTool.js";

const RESTORE_OPTIONS = ["--single-transaction", "--no-owner", "--no-privileges", "--no-comments"];

/** Restores the files and then the database, so that a failed restore can be run again. */
export async function restoreBackup(
  { database, fileGateway, backupGateway }: BackupDependencies,
  backupName: string,
): Promise<void> {
  const { dumpDirectory, filesDirectory, manifestPath } = getBackupPaths(backupName);

  const tableCount = await countTables(database);
  if (tableCount > 0) {
    throw new Error(`DATABASE_URL must name an empty database, found ${tableCount} tables`);
  }
  if (!(await backupGateway.hasFile(manifestPath))) {
    throw new Error(`BACKUP_DESTINATION has no complete backup named ${backupName}`);
  }

  const manifestContent = await backupGateway.readFile(manifestPath);
  const { dumpParts, files } = manifestSchema.parse(JSON.parse(manifestContent.toString()));
  await mapInBatches(files, async (entry) => {
    await fileGateway.writeFile(entry.path, await readEntry(backupGateway, filesDirectory, entry));
  });

  async function* readDump(): AsyncGenerator<Buffer> {
    for (const entry of dumpParts) yield await readEntry(backupGateway, dumpDirectory, entry);
  }
  await runPostgresTool(database, "pg_restore", RESTORE_OPTIONS, ({ stdin }) =>
    pipeline(readDump, stdin).catch(ignoreClosedPipe),
  );
}

/** pg_restore closes its input when it fails, and its exit status then reports the cause. */
function ignoreClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== "EPIPE" && error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
}
