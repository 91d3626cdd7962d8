import type { AccessFailure } from "../../db/schema/visits.js";
import type { RequestContext } from "../../dependencies.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import { evaluateCredentials } from "../access/evaluateCredentials.js";
import { getAccessFacts } from "../access/loadAccessFacts.js";
import type { AdminActor } from "../auth/actor.js";
import { getEmployeeRow } from "../employees/queries.js";
import { findLastRejection } from "./queries.js";
import { findQueuePosition } from "./reviewQueue.js";
import type { EmployeeReviewContext } from "./schemas.js";

export async function getEmployeeReviewContext(
  context: RequestContext<AdminActor>,
  employeeId: string,
): Promise<EmployeeReviewContext> {
  const { actor, database } = context;
  const { userId } = await getEmployeeRow(database, actor, employeeId);
  const rejection = await findLastRejection(database, actor.facilityId, employeeId);

  return {
    queue: await findQueuePosition(database, actor, employeeId),
    isOwnRecord: userId === actor.userId,
    documentFailures: await listDocumentFailures(context, employeeId),
    lastRejection: rejection
      ? {
          reason: rejection.details.reason ?? "",
          reviewerName: rejection.actorName,
          rejectedAt: rejection.createdAt,
        }
      : null,
  };
}

async function listDocumentFailures(
  { actor, clock, database }: RequestContext<AdminActor>,
  employeeId: string,
): Promise<AccessFailure[]> {
  const currentTime = clock.getCurrentTime();
  const { facilityId } = actor;
  const facts = await getAccessFacts(database, { employeeId, facilityId, currentTime });
  const { failures } = evaluateCredentials(facts, getLocalDate(currentTime, facts.timezone));
  return failures.filter(({ ownerType }) => ownerType === "employee");
}
