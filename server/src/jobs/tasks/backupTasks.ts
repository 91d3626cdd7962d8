import { createNightlyBackup } from "../../modules/backup/createNightlyBackup.js";
import { defineScheduledTask, type Task } from "../defineTask.js";

/** Runs hourly, so that a failed or missed backup does not wait for the next night. */
export const backupTasks: Task[] = [
  defineScheduledTask("create_nightly_backup", "0 * * * *", createNightlyBackup),
];
