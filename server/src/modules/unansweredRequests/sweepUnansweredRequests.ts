import { and, eq, isNull, lte, type SQL } from "drizzle-orm";
import { visits } from "../../db/schema/visits.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { Dependencies } from "../../dependencies.js";
import { addMilliseconds, MINUTE_MS } from "../../utils/durations.js";
import { selectEmployeeRecipients } from "../notifications/recipients.js";
import { changeVisit } from "../visits/changeVisit.js";
import { notifyAdmins, sendVisitNotification } from "../visits/notifyStaff.js";
import { lockVisits } from "../visits/queries.js";

const ESCALATION_DELAY_MS = 2 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;

/** Safe in several processes: a sweep that waited for a row's lock evaluates its condition again. */
export async function sweepUnansweredRequests(dependencies: Dependencies): Promise<void> {
  // In this order, a request that timed out during downtime does not also alert the admins.
  await runInTransaction(dependencies, cancelTimedOutRequests);
  await runInTransaction(dependencies, escalateRequests);
}

async function cancelTimedOutRequests(unitOfWork: UnitOfWork): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  const condition = buildUnansweredCondition(currentTime, REQUEST_TIMEOUT_MS);

  for (const visit of await lockVisits(transaction, condition)) {
    await changeVisit(unitOfWork, null, visit, {
      action: "visit.time_out",
      changes: { state: "cancelled", cancelReason: "timeout" },
    });
    const recipients = await selectEmployeeRecipients(transaction, [visit.employeeId]);
    await sendVisitNotification(unitOfWork, recipients, visit, "request_timed_out");
  }
}

async function escalateRequests(unitOfWork: UnitOfWork): Promise<void> {
  const { transaction, currentTime } = unitOfWork;
  const condition = and(
    buildUnansweredCondition(currentTime, ESCALATION_DELAY_MS),
    isNull(visits.escalatedAt),
  );

  for (const visit of await lockVisits(transaction, condition)) {
    await changeVisit(unitOfWork, null, visit, {
      action: "visit.escalate",
      changes: { escalatedAt: currentTime },
    });
    await notifyAdmins(unitOfWork, visit, "request_unanswered");
  }
}

function buildUnansweredCondition(currentTime: Date, minAgeMs: number): SQL | undefined {
  return and(
    eq(visits.state, "requested"),
    lte(visits.requestedAt, addMilliseconds(currentTime, -minAgeMs)),
  );
}
