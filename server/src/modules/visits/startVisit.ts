import type { AuditAction } from "../../db/schema/auditEvents.js";
import type { VisitRow } from "../../db/schema/visits.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { addMilliseconds, MINUTE_MS } from "../../utils/durations.js";
import type { UserActor } from "../auth/actor.js";
import { changeVisit, recordVisitEvent } from "./changeVisit.js";
import type { Arrival } from "./checkArrival.js";
import { insertArrival, type VisitOrigin } from "./insertArrival.js";
import { notifyDesk } from "./notifyStaff.js";
import type { NamedVisitRow } from "./queries.js";

const ALARM_DEDUPLICATION_MS = 15 * MINUTE_MS;

/** Returns the visit or alarm that `arrival` repeats; otherwise creates one and alerts the desk. */
export async function startVisit(
  unitOfWork: UnitOfWork,
  actor: UserActor,
  arrival: Arrival,
  origin: VisitOrigin,
): Promise<NamedVisitRow> {
  const { openVisit, alarm, evaluation } = arrival;
  const hasFailures = evaluation.failures.length > 0;
  if (openVisit) return openVisit;
  if (alarm && hasFailures && isRecentAlarm(alarm, unitOfWork.currentTime)) return alarm;

  const visit = await insertArrival(unitOfWork, arrival, origin);
  if (alarm) {
    await changeVisit(unitOfWork, actor, alarm, {
      action: "visit.supersede",
      changes: { state: "cancelled", cancelReason: "superseded", successorId: visit.id },
    });
  }
  await recordVisitEvent(unitOfWork, actor, visit, { action: getStartAction(visit) });
  await notifyDesk(unitOfWork, visit, hasFailures ? "alarm" : "entry_request");
  return visit;
}

function isRecentAlarm({ requestedAt }: VisitRow, currentTime: Date): boolean {
  return currentTime <= addMilliseconds(requestedAt, ALARM_DEDUPLICATION_MS);
}

function getStartAction({ state, isCheckInByName }: VisitRow): AuditAction {
  if (state === "alarm") return "visit.alarm";
  return isCheckInByName ? "visit.request_by_name" : "visit.request";
}
