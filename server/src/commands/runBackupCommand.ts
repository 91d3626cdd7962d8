import dotenv from "dotenv";
import { backupConfigSchema, readConfig } from "../config.js";
import { createDatabase } from "../db/client.js";
import { createFileGateway, createStorageGateway } from "../gateways/files/createFileGateways.js";
import { createLogger, redactError } from "../logger.js";
import type { BackupDependencies } from "../modules/backup/backupFormat.js";

/** Runs `command` with the configured storage. A failure prints its cause and sets exit code 1. */
export async function runBackupCommand(
  command: (dependencies: BackupDependencies) => Promise<void>,
): Promise<void> {
  dotenv.config({ quiet: true });
  const config = readConfig(backupConfigSchema);
  const database = createDatabase(config.DATABASE_URL, createLogger("error"));

  try {
    await command({
      database,
      fileGateway: createStorageGateway(config),
      backupGateway: createFileGateway(config.BACKUP_DESTINATION),
    });
  } catch (error) {
    const { message, code } = redactError(error);
    console.error(message || code);
    process.exitCode = 1;
  } finally {
    await database.$client.end();
  }
}
