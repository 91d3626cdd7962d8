import type { VisitRow } from "../../db/schema/visits.js";
import { runInTransaction, type UnitOfWork } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError } from "../../errors.js";
import { type FacilityActor, getDisplayName } from "../auth/actor.js";
import { assertNotOwnEntry } from "./assertNotOwnEntry.js";
import { markSubjectNotificationsRead } from "../notifications/markSubjectNotificationsRead.js";
import { changeVisit } from "./changeVisit.js";
import { notifyDesk } from "./notifyStaff.js";
import { lockVisit, type NamedVisitRow } from "./queries.js";
import { reevaluateVisit } from "./reevaluateVisit.js";
import type { Decision, Visit } from "./schemas.js";
import { serializeVisit } from "./serializeVisits.js";

export async function decideVisit(
  context: RequestContext<FacilityActor>,
  visitId: string,
  input: Decision,
): Promise<Visit> {
  const { actor } = context;

  const decidedVisit = await runInTransaction(context, async (unitOfWork) => {
    const visit = await lockVisit(unitOfWork.transaction, actor, visitId);
    await assertNotOwnEntry(unitOfWork.transaction, actor, visit.employeeId);

    if (visit.state === "cancelled") {
      throw new ConflictError("visit_cancelled", `Visit ${visitId} has state cancelled`);
    }
    if (visit.state !== "requested" && visit.state !== "alarm") {
      assertSameDecision(visit, input);
      return visit;
    }

    await markSubjectNotificationsRead(unitOfWork, actor, visitId);
    return input.decision === "grant"
      ? grantVisit(unitOfWork, actor, visit)
      : denyVisit(unitOfWork, actor, visit, input);
  });
  return serializeVisit(context, decidedVisit);
}

/** The first decision wins; only an identical retry succeeds. */
function assertSameDecision(visit: VisitRow, input: Decision): void {
  const { decision, reason = null, denyReasonCode = null } = input;
  const isDenied = visit.state === "denied";
  const hasSameReason = reason === visit.denyReason && denyReasonCode === visit.denyReasonCode;
  if (isDenied ? decision === "deny" && hasSameReason : decision === "grant") return;

  const decidedByName = visit.decidedByName ?? "";
  throw new ConflictError(
    isDenied ? "visit_already_denied" : "visit_already_granted",
    `Visit ${visit.id} was already decided by ${decidedByName}`,
    { decidedByName },
  );
}

async function grantVisit(
  unitOfWork: UnitOfWork,
  actor: FacilityActor,
  visit: NamedVisitRow,
): Promise<NamedVisitRow> {
  const { transaction, currentTime } = unitOfWork;
  if (visit.state === "alarm") {
    throw new ConflictError("alarm_not_grantable", `Visit ${visit.id} has state alarm`);
  }

  const evaluation = await reevaluateVisit(transaction, visit, currentTime);
  if (evaluation.failures.length > 0) {
    await notifyDesk(unitOfWork, visit, "alarm");
    return changeVisit(unitOfWork, actor, visit, {
      action: "visit.alarm",
      changes: { ...evaluation, state: "alarm" },
    });
  }
  return changeVisit(unitOfWork, actor, visit, {
    action: "visit.grant",
    changes: { ...evaluation, ...getDecisionColumns(actor, currentTime), state: "granted" },
  });
}

function denyVisit(
  unitOfWork: UnitOfWork,
  actor: FacilityActor,
  visit: NamedVisitRow,
  { reason, denyReasonCode }: Decision,
): Promise<NamedVisitRow> {
  return changeVisit(unitOfWork, actor, visit, {
    action: "visit.deny",
    details: { reason, denyReasonCode },
    changes: {
      ...getDecisionColumns(actor, unitOfWork.currentTime),
      state: "denied",
      denyReason: reason,
      denyReasonCode,
    },
  });
}

function getDecisionColumns(actor: FacilityActor, decidedAt: Date): Partial<VisitRow> {
  return { decidedAt, decidedBy: actor.userId, decidedByName: getDisplayName(actor) };
}
