import type { Logger } from "pino";
import { createDatabase, type Database } from "../src/db/client.js";
import { createDatabaseIfMissing } from "./databaseAdmin.js";
import { devConfig } from "./devConfig.js";

/** Connects to the database of DATABASE_URL, creating it first if it is missing. */
export async function openDevDatabase(logger: Logger): Promise<Database> {
  const databaseName = decodeURIComponent(new URL(devConfig.DATABASE_URL).pathname.slice(1));
  await createDatabaseIfMissing(databaseName);
  return createDatabase(devConfig.DATABASE_URL, logger);
}
