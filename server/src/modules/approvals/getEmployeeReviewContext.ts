import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { getEmployeeRow } from "../employees/queries.js";
import { findLastRejection } from "./queries.js";
import { findQueuePosition } from "./reviewQueue.js";
import type { EmployeeReviewContext } from "./schemas.js";

export async function getEmployeeReviewContext(
  { actor, database }: RequestContext<AdminActor>,
  employeeId: string,
): Promise<EmployeeReviewContext> {
  const { userId } = await getEmployeeRow(database, actor, employeeId);
  const rejection = await findLastRejection(database, actor.facilityId, employeeId);

  return {
    queue: await findQueuePosition(database, actor, employeeId),
    isOwnRecord: userId === actor.userId,
    lastRejection: rejection
      ? {
          reason: rejection.details.reason ?? "",
          reviewerName: rejection.actorName,
          rejectedAt: rejection.createdAt,
        }
      : null,
  };
}
