import type { Dependencies } from "../../dependencies.js";
import type { JobType } from "../../jobs/enqueueJobs.js";
import { deliverReport, REPORT_JOB_PRIORITY } from "./deliverReport.js";
import { findReportById } from "./queries.js";
import { resolveReport } from "./resolveReport.js";

interface ScheduledDelivery {
  reportId: string;
  runDate: string;
  recipient: string;
}

export const SEND_SCHEDULED_REPORT_JOB: JobType<ScheduledDelivery> = {
  name: "send_scheduled_report",
  priority: REPORT_JOB_PRIORITY,
};

/** Reads the report on each attempt, so a retry follows the current recipients and location limit. */
export async function sendScheduledReport(
  dependencies: Dependencies,
  { reportId, runDate, recipient }: ScheduledDelivery,
): Promise<void> {
  const savedReport = await findReportById(dependencies.database, reportId);
  if (!savedReport?.recipients.includes(recipient)) return;

  const report = resolveReport(savedReport, { referenceDate: runDate, periodOffset: -1 });
  await deliverReport(dependencies, { report, recipient, senderId: savedReport.ownerId });
}
