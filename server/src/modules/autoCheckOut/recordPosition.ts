import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { EmployeeActor } from "../auth/actor.js";
import { changeVisit } from "../visits/changeVisit.js";
import { getVisit } from "../visits/getVisit.js";
import { lockVisit, updateVisitRow } from "../visits/queries.js";
import type { Visit } from "../visits/schemas.js";
import { applyFix } from "./applyFix.js";
import { notifyAutoCheckOut } from "./notifyAutoCheckOut.js";
import { getGeofence } from "./queries.js";
import type { PositionFix } from "./schemas.js";

const REQUIRED_OUTSIDE_FIX_COUNT = 2;

/** A fix for a visit that is not `granted` is ignored, so that the response can stop the tracking. */
export async function recordPosition(
  context: RequestContext<EmployeeActor>,
  visitId: string,
  fix: PositionFix,
): Promise<Visit> {
  await runInTransaction(context, async (unitOfWork) => {
    const { transaction, currentTime } = unitOfWork;
    const visit = await lockVisit(transaction, context.actor, visitId);
    if (visit.state !== "granted") return;

    const geofence = await getGeofence(transaction, visit.locationId);
    const progress = applyFix(visit, geofence, fix, currentTime);
    if (!progress) return;

    await updateVisitRow(transaction, visitId, progress);
    if (progress.outsideFixCount < REQUIRED_OUTSIDE_FIX_COUNT) return;

    // The phone's clock may be ahead of the server's.
    const checkOutAt = progress.lastFixAt < currentTime ? progress.lastFixAt : currentTime;
    await changeVisit(unitOfWork, null, visit, {
      action: "visit.auto_check_out",
      changes: { state: "auto_checked_out", checkOutAt },
    });
    await notifyAutoCheckOut(unitOfWork, visit);
  });
  return getVisit(context, visitId);
}
