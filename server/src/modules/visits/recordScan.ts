import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { EmployeeActor } from "../auth/actor.js";
import { getLocationByQrToken } from "./arrivalQueries.js";
import { type Arrival, checkArrival } from "./checkArrival.js";
import { classifyPosition } from "./classifyPosition.js";
import type { Scan, Visit } from "./schemas.js";
import { serializeVisit } from "./serializeVisits.js";
import { startVisit } from "./startVisit.js";
import { isOverdue } from "./visitStates.js";

export async function recordScan(
  context: RequestContext<EmployeeActor>,
  { qrToken, position }: Scan,
): Promise<Visit> {
  const { actor, database } = context;
  const location = await getLocationByQrToken(database, qrToken);
  const proximity = position ? classifyPosition(location, position) : "unknown";

  const { visit, noPassReason } = await runInTransaction(context, async (unitOfWork) => {
    const arrival = await checkArrival(unitOfWork, actor, actor.employeeId, location);
    return {
      visit: await startVisit(unitOfWork, actor, arrival, { proximity, isCheckInByName: false }),
      noPassReason: getNoPassReason(arrival, unitOfWork.currentTime),
    };
  });
  return { ...(await serializeVisit(context, visit)), noPassReason };
}

function getNoPassReason(
  { openVisit, location, evaluation }: Arrival,
  currentTime: Date,
): Visit["noPassReason"] {
  if (!openVisit) return null;
  if (openVisit.locationId !== location.id) return "other_location";
  if (isOverdue(openVisit, currentTime)) return "overdue";
  return evaluation.failures.length > 0 ? "check_failed" : null;
}
