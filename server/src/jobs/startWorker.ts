import { type CronItem, parseCronItems, run, type Runner } from "graphile-worker";
import type { Dependencies } from "../dependencies.js";
import { createWorkerOptions } from "./createWorkerOptions.js";
import { tasks } from "./tasks/index.js";

const CONCURRENT_JOB_COUNT = 8;

export async function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, schedule }): CronItem[] =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1, jobKey: name } }] : [],
  );

  const runner = await run({
    ...createWorkerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });

  // Running each scheduled task now covers the time during which no process was up.
  for (const { task, options } of cronItems) await runner.addJob(task, {}, options);
  return runner;
}
