import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Database } from "./client.js";
import { acquireSessionLock, runInSession } from "./runInSession.js";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export function migrateDatabase(database: Database): Promise<void> {
  return runInSession(database, async (client) => {
    await acquireSessionLock(client, "migrations");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  });
}
