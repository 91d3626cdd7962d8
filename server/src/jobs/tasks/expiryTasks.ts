import { runExpiryJob } from "../../modules/expiry/runExpiryJob.js";
import { defineScheduledTask, type Task } from "../defineTask.js";

/** Every UTC offset is a multiple of 15 minutes, so one run coincides with each facility's midnight. */
export const expiryTasks: Task[] = [
  defineScheduledTask("process_document_expiry", "*/15 * * * *", runExpiryJob),
];
