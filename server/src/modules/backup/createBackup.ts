import { acquireSessionLock, runInSession } from "../../db/runInSession.js";
import {
  type BackupDependencies,
  getBackupPaths,
  type Manifest,
  writeEntry,
} from "./backupFormat.js";
import { dumpDatabase } from "./dumpDatabase.js";
import { mapInBatches } from "./mapInBatches.js";
import { BACKUP_LOCK_NAME, listStoredFilePaths } from "./queries.js";

/**
 * Copies one snapshot of the database and the files that its rows name, while the server keeps
 * running. Does nothing when `backupName` is already complete.
 */
export function createBackup(dependencies: BackupDependencies, backupName: string): Promise<void> {
  const { database, fileGateway, backupGateway } = dependencies;
  const { dumpDirectory, filesDirectory, manifestPath } = getBackupPaths(backupName);

  return runInSession(database, async (client) => {
    const session = new AbortController();
    client.once("end", () => session.abort(new Error("Connection holding the backup lock ended")));

    // The lock serializes backups and defers file deletions.
    await acquireSessionLock(client, BACKUP_LOCK_NAME);
    if (await backupGateway.hasFile(manifestPath)) return;

    const { filePaths, dumpParts } = await database.transaction(
      async (transaction) => ({
        filePaths: await listStoredFilePaths(transaction),
        dumpParts: await dumpDatabase(dependencies, transaction, dumpDirectory),
      }),
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
    const files = await mapInBatches(filePaths, async (filePath) => {
      session.signal.throwIfAborted();
      const content = await fileGateway.readFile(filePath);
      return writeEntry(backupGateway, filesDirectory, filePath, content);
    });

    const manifest: Manifest = { dumpParts, files };
    await backupGateway.writeFile(manifestPath, Buffer.from(JSON.stringify(manifest)));
  });
}
