import type { PoolClient } from "pg";
import type { Database } from "./client.js";

/** Runs `operation` on a connection of its own. Closing it afterwards releases its advisory locks. */
export async function runInSession<Result>(
  database: Database,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    // If this host loses power, PostgreSQL releases the locks after 1 minute instead of 2 hours.
    await client.query(
      "set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3",
    );
    return await operation(client);
  } finally {
    client.release(true);
  }
}

/** Waits for the advisory lock `lockName` and holds it until the session of `client` ends. */
export async function acquireSessionLock(client: PoolClient, lockName: string): Promise<void> {
  await client.query("select pg_advisory_lock(hashtext($1))", [lockName]);
}
