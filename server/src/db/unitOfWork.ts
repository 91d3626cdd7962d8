import type { Dependencies } from "../dependencies.js";
import type { EntityChange } from "../gateways/realtime/RealtimeGateway.js";
import type { QueryExecutor } from "./client.js";

export interface UnitOfWork {
  transaction: QueryExecutor;
  currentTime: Date;
  /** Queues a realtime event. It is discarded if the transaction rolls back. */
  emitAfterCommit: (change: EntityChange) => void;
}

/** Commits a change together with its audit event, notifications and jobs, then emits its events. */
export async function runInTransaction<Result>(
  { database, clock, realtimeGateway }: Dependencies,
  operation: (unitOfWork: UnitOfWork) => Promise<Result>,
): Promise<Result> {
  const changes: EntityChange[] = [];

  const result = await database.transaction((transaction) =>
    operation({
      transaction,
      currentTime: clock.getCurrentTime(),
      emitAfterCommit: (change) => changes.push(change),
    }),
  );

  for (const change of changes) realtimeGateway.emitChange(change);
  return result;
}
