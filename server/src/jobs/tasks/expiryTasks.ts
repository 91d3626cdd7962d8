import type { Task } from "../defineTask.js";

export const expiryTasks: Task[] = [];
