import type { Task } from "../defineTask.js";

export const reportTasks: Task[] = [];
