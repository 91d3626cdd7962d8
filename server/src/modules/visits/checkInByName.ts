import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { ConflictError } from "../../errors.js";
import type { FacilityActor } from "../auth/actor.js";
import { hasLocationLimit } from "../auth/locationLimit.js";
import { checkArrival } from "./checkArrival.js";
import { getActiveLocation } from "./getActiveLocation.js";
import type { NewVisit, Visit } from "./schemas.js";
import { serializeVisit } from "./serializeVisits.js";
import { startVisit } from "./startVisit.js";

export async function checkInByName(
  context: RequestContext<FacilityActor>,
  { employeeId, locationId }: NewVisit,
): Promise<Visit> {
  const { actor, database } = context;
  const location = await getActiveLocation(database, actor, locationId);

  const visit = await runInTransaction(context, async (unitOfWork) => {
    const arrival = await checkArrival(unitOfWork, actor, employeeId, location);
    return startVisit(unitOfWork, actor, arrival, { proximity: "unknown", isCheckInByName: true });
  });

  if (hasLocationLimit(actor) && !actor.locationIds.includes(visit.locationId)) {
    throw new ConflictError(
      "visit_open_elsewhere",
      `Employee ${employeeId} has an open visit outside the actor's locationIds`,
    );
  }
  return serializeVisit(context, visit);
}
