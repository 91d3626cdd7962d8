import type { QueryExecutor } from "../../db/client.js";
import { enqueueJobs, type JobType } from "../../jobs/enqueueJobs.js";

export const DELETE_FILE_JOB: JobType<{ filePath: string }> = { name: "delete_file" };

/** The files are deleted only if the transaction commits. A storage failure is retried. */
export function enqueueFileDeletion(executor: QueryExecutor, filePaths: string[]): Promise<void> {
  const payloads = filePaths.map((filePath) => ({ filePath }));
  return enqueueJobs(executor, DELETE_FILE_JOB, payloads);
}
