import pg from "pg";
import { devConfig } from "./devConfig.js";

/** The URL of the database `databaseName` on the server that DATABASE_URL names. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(devConfig.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Name search requires UTF8, which is not the default of a server installed without a locale. */
export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = "template0",
): Promise<void> {
  await withAdminClient(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [
      databaseName,
    ]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  });
}

export async function dropDatabasesByPrefix(namePrefix: string): Promise<void> {
  await withAdminClient(async (client) => {
    const { rows } = await client.query<{ datname: string }>(
      "select datname from pg_database where starts_with(datname, $1)",
      [namePrefix],
    );
    for (const { datname } of rows) {
      await client.query(`drop database ${pg.escapeIdentifier(datname)} with (force)`);
    }
  });
}

/** Exits with one short message when the PostgreSQL server is unreachable. */
async function withAdminClient(operation: (client: pg.Client) => Promise<void>): Promise<void> {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(({ message, code }: NodeJS.ErrnoException) => {
    console.error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        "Start it, or set DATABASE_URL in the environment or in server/.env.",
    );
    process.exit(1);
  });

  try {
    await operation(client);
  } finally {
    await client.end();
  }
}
