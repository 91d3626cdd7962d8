import { expect } from "vitest";
import { database, runPendingJobs } from "./testServer.js";

/** Runs the failed jobs without waiting for their backoff. */
export async function retryFailedJobs() {
  // The worker does not await the unlocking of a failed job, and reschedule_jobs skips locked ones.
  await expect.poll(countLockedJobs, { timeout: 10_000 }).toBe(0);
  await database.$client.query(
    "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
  );
  await runPendingJobs();
}

async function countLockedJobs() {
  const { rowCount } = await database.$client.query(
    "select from graphile_worker.jobs where locked_at is not null",
  );
  return rowCount;
}
