import type { Task } from "../defineTask.js";
import { authTasks } from "./authTasks.js";
import { backupTasks } from "./backupTasks.js";
import { deliveryTasks } from "./deliveryTasks.js";
import { expiryTasks } from "./expiryTasks.js";
import { reportTasks } from "./reportTasks.js";
import { retentionTasks } from "./retentionTasks.js";
import { visitTasks } from "./visitTasks.js";

export const tasks: Task[] = [
  ...authTasks,
  ...backupTasks,
  ...deliveryTasks,
  ...expiryTasks,
  ...reportTasks,
  ...retentionTasks,
  ...visitTasks,
];
