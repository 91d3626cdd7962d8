import { setTimeout } from "node:timers/promises";
import type { PoolClient } from "pg";
import { acquireSessionLock, runInSession } from "../db/runInSession.js";
import type { Dependencies } from "../dependencies.js";
import { SECOND_MS } from "../utils/durations.js";
import { startRunner } from "./startRunner.js";

const RESTART_DELAY_MS = SECOND_MS;
const UNLOCK_INTERVAL_MS = 5 * SECOND_MS;

export interface JobWorker {
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

/** Runs jobs until `stop` is called, and resumes by itself after a database outage. */
export function startWorker(dependencies: Dependencies): JobWorker {
  const controller = new AbortController();
  const completion = superviseRunner(dependencies, controller.signal);
  return {
    stop: () => {
      controller.abort();
      return completion;
    },
  };
}

async function superviseRunner(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { database, logger } = dependencies;
  while (!signal.aborted) {
    try {
      await runInSession(database, (client) => runJobs(dependencies, client, signal));
    } catch (error) {
      logger.warn({ error }, "Job runner failed");
    }
    await waitUnlessAborted(RESTART_DELAY_MS, signal);
  }
}

/** The session of `client` holds an advisory lock on the runner's ID, as proof that it is alive. */
async function runJobs(
  dependencies: Dependencies,
  client: PoolClient,
  signal: AbortSignal,
): Promise<void> {
  const runner = await startRunner(dependencies);
  try {
    await acquireSessionLock(client, runner.id);
    // Running each scheduled task now covers the time during which no runner was up.
    await runner.enqueueScheduledTasks();

    while (runner.isRunning() && !signal.aborted) {
      await unlockAbandonedJobs(client, runner.id);
      await waitUnlessAborted(UNLOCK_INTERVAL_MS, signal);
    }
  } finally {
    await runner.stop();
  }
}

/**
 * Unlocks the jobs of runners whose advisory lock is free; graphile-worker would wait 4 hours. The
 * minimum age gives a new runner time to acquire its lock.
 */
async function unlockAbandonedJobs(client: PoolClient, ownRunnerId: string): Promise<void> {
  await client.query(
    `select graphile_worker.force_unlock_workers(array[locked_by])
     from graphile_worker.jobs
     where locked_by <> $1 and locked_at < now() - interval '5 seconds'
     group by locked_by
     having pg_try_advisory_xact_lock(hashtext(locked_by))`,
    [ownRunnerId],
  );
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return setTimeout(delayMs, undefined, { signal }).catch(() => undefined);
}
