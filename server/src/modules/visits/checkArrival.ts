import { getSingleRow } from "../../db/getSingleRow.js";
import type { LocationRow } from "../../db/schema/locations.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { AccessFacts } from "../access/AccessFacts.js";
import { type AccessEvaluation, evaluateAccess } from "../access/evaluateAccess.js";
import { loadAccessFacts } from "../access/loadAccessFacts.js";
import { type CurrentVisits, lockArrivals, lockCurrentVisits } from "./arrivalQueries.js";

export interface Arrival extends CurrentVisits {
  location: LocationRow;
  facts: AccessFacts;
  evaluation: AccessEvaluation;
}

/** Runs the access check for an employee at `location`, and locks their current visits. */
export async function checkArrival(
  unitOfWork: UnitOfWork,
  employeeId: string,
  location: LocationRow,
): Promise<Arrival> {
  const { transaction, currentTime } = unitOfWork;
  const { facilityId } = location;
  const factsFilter = { employeeIds: [employeeId], facilityIds: [facilityId], currentTime };
  await lockArrivals(transaction, employeeId);

  const facts = getSingleRow(await loadAccessFacts(transaction, factsFilter));

  return {
    location,
    facts,
    evaluation: evaluateAccess(facts, { locationId: location.id, currentTime }),
    ...(await lockCurrentVisits(transaction, employeeId, location)),
  };
}
