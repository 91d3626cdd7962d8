import { randomBytes } from "node:crypto";
import { inject, onTestFinished } from "vitest";
import { buildDatabaseUrl, createDatabaseIfMissing } from "../../../dev/databaseAdmin.js";
import { createDatabase } from "../../../src/db/client.js";
import { DiskFileGateway } from "../../../src/gateways/files/DiskFileGateway.js";
import { createLogger } from "../../../src/logger.js";
import { spawnEntryPoint } from "./serverProcess.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

/** Runs the command of `npm run backup`, and returns the backup's name. */
export async function runBackup(variables) {
  const { exitCode, output } = await spawnEntryPoint(["commands/backup.js"], variables).result;
  if (exitCode !== 0) throw new Error(output);
  return output;
}

/** Runs the command of `npm run restore`. */
export async function runRestore(backupName, variables) {
  const { exitCode, output } = await spawnEntryPoint(["commands/restore.js", backupName], variables)
    .result;
  if (exitCode !== 0) throw new Error(output);
}

/** An empty database and an empty storage directory, with the variables that select them. */
export async function createRestoreTarget() {
  const databaseName = `${inject("templateName")}_${randomBytes(4).toString("hex")}`;
  await createDatabaseIfMissing(databaseName);
  const variables = {
    DATABASE_URL: buildDatabaseUrl(databaseName),
    STORAGE_DIRECTORY: await createTemporaryDirectory(),
    S3_BUCKET: undefined,
  };
  const database = createDatabase(variables.DATABASE_URL, createLogger("error"));
  onTestFinished(() => database.$client.end());
  return { variables, database, fileGateway: new DiskFileGateway(variables.STORAGE_DIRECTORY) };
}

/** Every row of every table, and the content of every file that a `*_path` column names. */
export async function readAllData({ database, fileGateway }) {
  const { rows: tables } = await database.execute(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const rowsByTable = {};
  const contentByPath = {};
  for (const { name } of tables) {
    const { rows } = await database.execute(`select * from ${name} as item order by item::text`);
    rowsByTable[name] = rows;
    for (const [column, value] of rows.flatMap(Object.entries)) {
      if (column.endsWith("_path")) contentByPath[value] = await fileGateway.readFile(value);
    }
  }
  return { rowsByTable, contentByPath };
}
