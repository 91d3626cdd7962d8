import type { Dependencies } from "../../dependencies.js";
import { isBackupRunning } from "../backup/queries.js";

/** Fails during a backup, whose snapshot may still hold the row of `filePath`. The job is retried. */
export async function deleteStoredFile(
  { database, fileGateway }: Dependencies,
  { filePath }: { filePath: string },
): Promise<void> {
  if (await isBackupRunning(database)) {
    throw new Error(`Deletion of ${filePath} is deferred until the running backup ends`);
  }
  await fileGateway.deleteFile(filePath);
}
