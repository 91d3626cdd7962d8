import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { enqueueJobs } from "../../jobs/enqueueJobs.js";
import { getNextRunDate, listDueRunDates } from "./deliverySchedule.js";
import { lockDueReports, type ScopedReportRow, updateReportRow } from "./queries.js";
import { emitReportChange } from "./recordReportChange.js";
import { SEND_SCHEDULED_REPORT_JOB } from "./sendScheduledReport.js";

/**
 * The jobs commit together with the new `nextRunDate`, under a row lock, so each period is enqueued
 * once however many processes run this.
 */
export async function enqueueDueReports(dependencies: Dependencies): Promise<void> {
  await runInTransaction(dependencies, async (unitOfWork) => {
    const reports = await lockDueReports(unitOfWork.transaction, unitOfWork.currentTime);
    for (const report of reports) await enqueueReport(unitOfWork, report);
  });
}

/** Each recipient has a job of their own, so a retry repeats nobody else's email. */
async function enqueueReport(unitOfWork: UnitOfWork, report: ScopedReportRow): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  const deliveries = listDueRunDates(report, report.timezone, currentTime).flatMap((runDate) =>
    report.recipients.map((recipient) => ({ reportId: report.id, runDate, recipient })),
  );

  await enqueueJobs(transaction, SEND_SCHEDULED_REPORT_JOB, deliveries);
  await updateReportRow(transaction, report.id, {
    nextRunDate: getNextRunDate(report, report.timezone, currentTime),
  });
  emitReportChange(unitOfWork, report.facilityId, report.id);
}
