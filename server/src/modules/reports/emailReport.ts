import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { enqueueJobs, type JobType } from "../../jobs/enqueueJobs.js";
import { HOUR_MS } from "../../utils/durations.js";
import { recordAuditEvent } from "../audit/recordAuditEvent.js";
import type { AdminActor } from "../auth/actor.js";
import { consumeRateLimit, type RateLimit } from "../auth/rateLimit.js";
import { REPORT_JOB_PRIORITY, type ReportDelivery } from "./deliverReport.js";
import type { ResolvedReport } from "./resolveReport.js";

const EMAIL_RATE_LIMIT: RateLimit = {
  name: "report_emails_per_user",
  maxCount: 30,
  windowMs: HOUR_MS,
};

export const SEND_REQUESTED_REPORT_JOB: JobType<ReportDelivery> = {
  name: "send_requested_report",
  priority: REPORT_JOB_PRIORITY,
};

export async function emailReport(
  context: RequestContext<AdminActor>,
  report: ResolvedReport,
  recipients: string[],
): Promise<void> {
  const { actor, database } = context;
  await consumeRateLimit(database, EMAIL_RATE_LIMIT, actor.userId);

  await runInTransaction(context, async (unitOfWork) => {
    const deliveries = recipients.map((recipient) => ({
      report,
      recipient,
      senderId: actor.membershipId,
    }));
    await enqueueJobs(unitOfWork.transaction, SEND_REQUESTED_REPORT_JOB, deliveries);
    await recordAuditEvent(unitOfWork, actor, {
      action: "report.email",
      facilityId: actor.facilityId,
      subjectId: report.id ?? actor.facilityId,
      subjectName: report.name,
      details: { recordCount: recipients.length },
    });
  });
}
