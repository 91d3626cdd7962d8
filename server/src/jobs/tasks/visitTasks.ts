import type { Task } from "../defineTask.js";

export const visitTasks: Task[] = [];
