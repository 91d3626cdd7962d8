import { sweepUnansweredRequests } from "../../modules/unansweredRequests/sweepUnansweredRequests.js";
import { defineScheduledTask, type Task } from "../defineTask.js";

export const visitTasks: Task[] = [
  defineScheduledTask("sweep_unanswered_requests", "* * * * *", sweepUnansweredRequests),
];
