import { runInTransaction } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { sendReportMail } from "./output/sendReportMail.js";
import {
  getRecipientLocale,
  getRecipientLocationLimit,
  markDelivered,
  markFailed,
} from "./recipientQueries.js";
import { emitReportChange } from "./recordReportChange.js";
import { narrowFilters, type ResolvedReport } from "./resolveReport.js";

/** Many reports fall due at once, and must not delay sign-in codes and alerts. */
export const REPORT_JOB_PRIORITY = 10;

export interface ReportDelivery {
  report: ResolvedReport;
  recipient: string;
  /** The admin whose language a recipient without an account gets. */
  senderId: string | null;
}

/** Sends one email, and rejects on failure so that its job is retried. */
export async function deliverReport(
  dependencies: Dependencies,
  delivery: ReportDelivery,
): Promise<void> {
  const { report, recipient, senderId } = delivery;
  const { clock, database } = dependencies;
  const locale = await getRecipientLocale(database, recipient, senderId);
  // A recipient's own location limit also applies to a report that another admin sends them.
  const locationLimit = await getRecipientLocationLimit(database, recipient, report.facilityId);
  const filters = narrowFilters(report.filters, locationLimit);
  const currentTime = clock.getCurrentTime();

  try {
    await sendReportMail(dependencies, { ...report, filters, locale, currentTime }, recipient);
  } catch (error) {
    await recordAttempt(dependencies, delivery, "failed");
    throw error;
  }
  await recordAttempt(dependencies, delivery, "delivered");
}

async function recordAttempt(
  dependencies: Dependencies,
  { report: { id: reportId, facilityId }, recipient }: ReportDelivery,
  status: "delivered" | "failed",
): Promise<void> {
  if (!reportId) return;

  await runInTransaction(dependencies, async (unitOfWork) => {
    if (status === "delivered") await markDelivered(unitOfWork, reportId, recipient);
    else await markFailed(unitOfWork, reportId, recipient);
    emitReportChange(unitOfWork, facilityId, reportId);
  });
}
