import type { Task } from "../defineTask.js";

export const retentionTasks: Task[] = [];
