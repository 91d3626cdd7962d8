import { count, sql } from "drizzle-orm";
import type { QueryExecutor } from "../db/client.js";
import { definePreparedQuery } from "../db/definePreparedQuery.js";

export interface JobType<Payload> {
  name: string;
  /** Lower values run first. Default: 0. */
  priority?: number;
  /** Default: 25, which with exponential backoff spans about 4 days. */
  maxAttempts?: number;
  /** Never set: it binds `Payload` to the job type for the type checker. */
  payloadType?: Payload;
}

const addJobs = definePreparedQuery("add_jobs", (executor) =>
  executor.select({ jobCount: count() }).from(
    sql`graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder("jobs")})
    ))`,
  ),
);

/** Adds one job per payload. With a transaction as `executor`, the jobs commit with it. */
export async function enqueueJobs<Payload>(
  executor: QueryExecutor,
  { name, priority = 0, maxAttempts = 25 }: JobType<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  if (payloads.length === 0) return;
  const jobs = payloads.map((payload) => ({
    identifier: name,
    payload,
    priority,
    max_attempts: maxAttempts,
  }));
  await addJobs(executor, { jobs: JSON.stringify(jobs) });
}
