import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";
import { releaseDisconnectedClients } from "./releaseDisconnectedClients.js";

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 5_000;
const KEEPALIVE_DELAY_MS = 10_000;

/** PostgreSQL's defaults suit spinning disks and long analytical queries. */
export const PLANNER_SETTINGS = [
  // With the default costs, the planner reads a whole table to join a thousand of its rows.
  "set random_page_cost = 1.1",
  "set cpu_tuple_cost = 0.03",
  "set jit = off",
  // A parallel report would occupy every core and delay the scans.
  "set max_parallel_workers_per_gather = 0",
].join("; ");

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  // An `error` event without a listener ends the process. The pool listens on idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, "Database connection failed");

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A listening connection sends nothing, so only TCP keepalive detects that its peer is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    // The pool awaits the result, although its type declares none.
    onConnect: (client): unknown => client.on("error", logConnectionError).query(PLANNER_SETTINGS),
  });
  pool.on("error", logConnectionError);
  releaseDisconnectedClients(pool);

  return drizzle({ client: pool, casing: "snake_case" });
}
