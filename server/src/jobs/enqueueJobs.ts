import { sql } from "drizzle-orm";
import type { QueryExecutor } from "../db/client.js";

export interface JobType<Payload> {
  name: string;
  /** Lower values run first. Default: 0. */
  priority?: number;
  /** Default: 25, which with exponential backoff spans about 3 days. */
  maxAttempts?: number;
  /** Never set: it binds `Payload` to the job type for the type checker. */
  payloadType?: Payload;
}

/** Adds one job per payload. With a transaction as `executor`, the jobs commit with it. */
export async function enqueueJobs<Payload>(
  executor: QueryExecutor,
  { name, priority = 0, maxAttempts = 25 }: JobType<Payload>,
  payloads: NoInfer<Payload>[],
): Promise<void> {
  await executor.execute(sql`
    select count(graphile_worker.add_job(
      ${name}, payload, max_attempts => ${maxAttempts}, priority => ${priority}
    ))
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload
  `);
}
