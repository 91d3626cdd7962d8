import { deliverReport } from "../../modules/reports/deliverReport.js";
import { SEND_REQUESTED_REPORT_JOB } from "../../modules/reports/emailReport.js";
import { enqueueDueReports } from "../../modules/reports/enqueueDueReports.js";
import {
  SEND_SCHEDULED_REPORT_JOB,
  sendScheduledReport,
} from "../../modules/reports/sendScheduledReport.js";
import { defineJobTask, defineScheduledTask, type Task } from "../defineTask.js";

export const reportTasks: Task[] = [
  // Every UTC offset is a multiple of 15 minutes, so one run coincides with each facility's 06:00.
  defineScheduledTask("enqueue_due_reports", "*/15 * * * *", enqueueDueReports),
  defineJobTask(SEND_SCHEDULED_REPORT_JOB, sendScheduledReport),
  defineJobTask(SEND_REQUESTED_REPORT_JOB, deliverReport),
];
