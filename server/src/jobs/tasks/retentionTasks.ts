import { DELETE_FILE_JOB } from "../../modules/files/enqueueFileDeletion.js";
import { applyFileRetention } from "../../modules/retention/applyFileRetention.js";
import { defineJobTask, defineScheduledTask, type Task } from "../defineTask.js";

export const retentionTasks: Task[] = [
  defineJobTask(DELETE_FILE_JOB, ({ fileGateway }, { filePath }) =>
    fileGateway.deleteFile(filePath),
  ),
  defineScheduledTask("apply_file_retention", "23 7 * * *", applyFileRetention),
];
