import type { Task } from "../defineTask.js";
import { authTasks } from "./authTasks.js";
import { deliveryTasks } from "./deliveryTasks.js";

export const tasks: Task[] = [...authTasks, ...deliveryTasks];
