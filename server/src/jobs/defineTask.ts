import type { Dependencies } from "../dependencies.js";
import type { JobType } from "./enqueueJobs.js";

export interface Task {
  name: string;
  /** A cron pattern, in UTC. */
  schedule?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

/** A task that runs once for each enqueued job, with retries. */
export function defineJobTask<Payload>(
  { name }: JobType<Payload>,
  handler: (dependencies: Dependencies, payload: Payload) => Promise<void>,
): Task {
  return { name, run: handler };
}

/**
 * A task that runs at start-up and on `schedule`. A failed run is not retried, so `handler` must be
 * idempotent and derive what is due from the data.
 */
export function defineScheduledTask(
  name: string,
  schedule: string,
  handler: (dependencies: Dependencies) => Promise<void>,
): Task {
  return { name, schedule, run: handler };
}
