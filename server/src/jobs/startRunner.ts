import { EventEmitter } from "node:events";
import { type CronItem, parseCronItems, run, type WorkerEvents } from "graphile-worker";
import type { Dependencies } from "../dependencies.js";
import { createWorkerOptions } from "./createWorkerOptions.js";
import { tasks } from "./tasks/index.js";

const CONCURRENT_JOB_COUNT = 8;

const cronItems = tasks.flatMap(({ name, schedule }): CronItem[] =>
  schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } }] : [],
);

interface JobRunner {
  /** The `locked_by` value of the jobs that this runner takes. */
  id: string;
  isRunning(): boolean;
  enqueueScheduledTasks(): Promise<void>;
  /** Resolves once the jobs in progress have finished. */
  stop(): Promise<void>;
}

/** Starts graphile-worker. It stops by itself when it cannot store a job's result. */
export async function startRunner(dependencies: Dependencies): Promise<JobRunner> {
  const events: WorkerEvents = new EventEmitter();
  const id = new Promise<string>((resolve) => {
    events.once("pool:create", ({ workerPool }) => resolve(workerPool.id));
  });
  let isRunning = true;
  events.once("stop", () => (isRunning = false));

  const runner = await run({
    ...createWorkerOptions(dependencies),
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a failure to store a result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  return {
    id: await id,
    isRunning: () => isRunning,
    async enqueueScheduledTasks(): Promise<void> {
      for (const { task, options } of cronItems) await runner.addJob(task, {}, options);
    },
    stop: () => (isRunning ? runner.stop() : runner.promise),
  };
}
