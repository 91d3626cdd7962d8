import type { AuditAction } from "../../db/schema/auditEvents.js";
import type { VisitRow } from "../../db/schema/visits.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { addMilliseconds, MINUTE_MS } from "../../utils/durations.js";
import type { UserActor } from "../auth/actor.js";
import { changeVisit, recordVisitEvent } from "./changeVisit.js";
import type { Arrival } from "./checkArrival.js";
import { notifyDesk } from "./notifyStaff.js";
import { insertVisit, type NamedVisitRow } from "./queries.js";

const ALARM_DEDUPLICATION_MS = 15 * MINUTE_MS;

type VisitOrigin = Pick<VisitRow, "proximity" | "isCheckInByName">;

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

async function insertArrival(
  { transaction, currentTime }: UnitOfWork,
  { location, facts, evaluation }: Arrival,
  { proximity, isCheckInByName }: VisitOrigin,
): Promise<NamedVisitRow> {
  const isEmployeeKnown = facts.employeeStatus !== null;
  const row = await insertVisit(transaction, {
    ...evaluation,
    state: evaluation.failures.length > 0 ? "alarm" : "requested",
    facilityId: facts.facilityId,
    locationId: location.id,
    vendorId: facts.vendorId,
    employeeId: facts.employeeId,
    isEmployeeKnown,
    groupId: isEmployeeKnown ? facts.groupId : null,
    portraitId: facts.portraitId,
    proximity,
    isCheckInByName,
    requestedAt: currentTime,
  });
  return {
    ...row,
    facilityName: facts.facilityName,
    timezone: facts.timezone,
    locationName: location.name,
    vendorName: facts.vendorName,
    employeeName: facts.employeeName,
    groupName: isEmployeeKnown ? facts.groupName : null,
  };
}

function getStartAction({ state, isCheckInByName }: VisitRow): AuditAction {
  if (state === "alarm") return "visit.alarm";
  return isCheckInByName ? "visit.request_by_name" : "visit.request";
}
