import { sql } from "drizzle-orm";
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
  executor
    .select({
      jobCount: sql`count(graphile_worker.add_job(
        ${sql.placeholder("name")},
        payload,
        max_attempts => ${sql.placeholder("maxAttempts")},
        priority => ${sql.placeholder("priority")}
      ))`,
    })
    .from(sql`json_array_elements(${sql.placeholder("payloads")}::json) as payload`),
);

/** Adds one job per payload. With a transaction as `executor`, the jobs commit with it. */
export async function enqueueJobs<Payload>(
  executor: QueryExecutor,
  { name, priority = 0, maxAttempts = 25 }: JobType<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  await addJobs(executor, { name, priority, maxAttempts, payloads: JSON.stringify(payloads) });
}
