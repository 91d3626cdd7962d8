import { drizzle } from "drizzle-orm/node-postgres";
import type { PoolClient } from "pg";
import type { Dependencies } from "../dependencies.js";
import type { EntityChange } from "../gateways/realtime/RealtimeGateway.js";
import type { QueryExecutor } from "./client.js";
import { isConcurrencyFailure } from "./isConcurrencyFailure.js";

const MAX_ATTEMPT_COUNT = 3;

export interface UnitOfWork {
  transaction: QueryExecutor;
  currentTime: Date;
  /** Queues a realtime event. It is discarded if the transaction rolls back. */
  emitAfterCommit: (change: EntityChange) => void;
}

const executorsByClient = new WeakMap<PoolClient, QueryExecutor>();

/**
 * Commits a change together with its audit event, notifications and jobs, then emits its events.
 * After a concurrency failure `operation` runs again, so it must change nothing but the database.
 */
export async function runInTransaction<Result>(
  dependencies: Dependencies,
  operation: (unitOfWork: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await attemptTransaction(dependencies, operation);
    } catch (error) {
      if (attemptNumber === MAX_ATTEMPT_COUNT || !isConcurrencyFailure(error)) throw error;
    }
  }
}

async function attemptTransaction<Result>(
  { database, clock, realtimeGateway }: Dependencies,
  operation: (unitOfWork: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const changes: EntityChange[] = [];
  const client = await database.$client.connect();
  const executor = getClientExecutor(client);

  const result = await executor
    .transaction(() =>
      operation({
        transaction: executor,
        currentTime: clock.getCurrentTime(),
        emitAfterCommit: (change) => changes.push(change),
      }),
    )
    .finally(() => client.release());

  for (const change of changes) realtimeGateway.emitChange(change);
  return result;
}

/** Drizzle's own transaction object is new each time, so it could not reuse a prepared query. */
function getClientExecutor(client: PoolClient): QueryExecutor {
  const executor = executorsByClient.get(client) ?? drizzle({ client, casing: "snake_case" });
  executorsByClient.set(client, executor);
  return executor;
}
