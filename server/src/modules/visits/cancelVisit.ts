import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError } from "../../errors.js";
import type { EmployeeActor } from "../auth/actor.js";
import { changeVisit } from "./changeVisit.js";
import { lockVisit } from "./queries.js";
import type { Visit } from "./schemas.js";
import { serializeVisit } from "./serializeVisits.js";

export async function cancelVisit(
  context: RequestContext<EmployeeActor>,
  visitId: string,
): Promise<Visit> {
  const { actor } = context;

  const cancelledVisit = await runInTransaction(context, async (unitOfWork) => {
    const visit = await lockVisit(unitOfWork.transaction, actor, visitId);
    if (visit.state === "cancelled") return visit;
    if (visit.state !== "requested") {
      throw new ConflictError("visit_not_requested", `Visit ${visitId} has state ${visit.state}`);
    }
    return changeVisit(unitOfWork, actor, visit, {
      action: "visit.cancel",
      changes: { state: "cancelled", cancelReason: "employee" },
    });
  });
  return serializeVisit(context, cancelledVisit);
}
