import { deleteStoredFile } from "../../modules/files/deleteStoredFile.js";
import { DELETE_FILE_JOB } from "../../modules/files/enqueueFileDeletion.js";
import { applyFileRetention } from "../../modules/retention/applyFileRetention.js";
import { defineJobTask, defineScheduledTask, type Task } from "../defineTask.js";

export const retentionTasks: Task[] = [
  defineJobTask(DELETE_FILE_JOB, deleteStoredFile),
  defineScheduledTask("apply_file_retention", "23 7 * * *", applyFileRetention),
];
