import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError } from "../../errors.js";
import type { SecurityActor } from "../auth/actor.js";
import { changeVisit } from "./changeVisit.js";
import { notifyAdmins } from "./notifyStaff.js";
import { lockVisit } from "./queries.js";
import type { Visit } from "./schemas.js";
import { serializeVisit } from "./serializeVisits.js";

/** Notifies the location's admins of an alarm, once. */
export async function askAdmin(
  context: RequestContext<SecurityActor>,
  visitId: string,
): Promise<Visit> {
  const { actor } = context;

  const alarm = await runInTransaction(context, async (unitOfWork) => {
    const visit = await lockVisit(unitOfWork.transaction, actor, visitId);
    if (visit.state !== "alarm") {
      throw new ConflictError("visit_not_alarm", `Visit ${visitId} has state ${visit.state}`);
    }
    if (visit.adminAskedAt) return visit;

    await notifyAdmins(unitOfWork, visit, "admin_asked");
    return changeVisit(unitOfWork, actor, visit, {
      action: "visit.ask_admin",
      changes: { adminAskedAt: unitOfWork.currentTime },
    });
  });
  return serializeVisit(context, alarm);
}
