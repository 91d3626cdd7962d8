import type { LocationRow } from "../../db/schema/locations.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import { getLocalDate } from "../../utils/zonedTime.js";
import type { AccessFacts } from "../access/AccessFacts.js";
import { type AccessEvaluation, evaluateAccess } from "../access/evaluateAccess.js";
import { evaluateCredentials } from "../access/evaluateCredentials.js";
import { getAccessFacts } from "../access/loadAccessFacts.js";
import type { Actor } from "../auth/actor.js";
import { lockEmployee } from "../employees/queries.js";
import { recomputeVendorLocks } from "../lockout/recomputeVendorLocks.js";
import {
  countNewlyExpiredDocuments,
  type CurrentVisits,
  lockCurrentVisits,
} from "./arrivalQueries.js";

export interface Arrival extends CurrentVisits {
  location: LocationRow;
  facts: AccessFacts;
  evaluation: AccessEvaluation;
}

/** Runs the access check for an employee at `location`, and locks their current visits. */
export async function checkArrival(
  unitOfWork: UnitOfWork,
  actor: Actor,
  employeeId: string,
  location: LocationRow,
): Promise<Arrival> {
  const { transaction, currentTime } = unitOfWork;
  const { facilityId } = location;
  const factsFilter = { employeeId, facilityId, currentTime };
  // Serializes one employee's arrivals, so that concurrent scans create one visit or one alarm.
  await lockEmployee(transaction, actor, employeeId);

  let facts = await getAccessFacts(transaction, factsFilter);
  if (await needsLockRecomputation(unitOfWork, facts)) {
    await recomputeVendorLocks(unitOfWork, { facilityId, vendorId: facts.vendorId });
    facts = await getAccessFacts(transaction, factsFilter);
  }

  return {
    location,
    facts,
    evaluation: evaluateAccess(facts, { locationId: location.id, currentTime }),
    ...(await lockCurrentVisits(transaction, employeeId, location)),
  };
}

/** Recomputation reads the documents of the vendor's whole staff, so a usual scan skips it. */
async function needsLockRecomputation(
  { transaction, currentTime }: UnitOfWork,
  facts: AccessFacts,
): Promise<boolean> {
  // An approved replacement may have become valid since the expiry job last ran.
  if (facts.vendorStatus === "locked") return true;
  if (facts.vendorStatus !== "approved" || !facts.lockoutOnExpiry) return false;

  const today = getLocalDate(currentTime, facts.timezone);
  const { failures } = evaluateCredentials(facts, today);
  if (failures.some(({ documentType }) => documentType !== undefined)) return true;
  return (await countNewlyExpiredDocuments(transaction, facts, today)) > 0;
}
