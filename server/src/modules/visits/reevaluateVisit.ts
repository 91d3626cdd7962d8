import type { QueryExecutor } from "../../db/client.js";
import type { VisitRow } from "../../db/schema/visits.js";
import { type AccessEvaluation, evaluateAccess } from "../access/evaluateAccess.js";
import { getAccessFacts } from "../access/loadAccessFacts.js";

/** Reruns the access check: credentials at `currentTime`, the access window at `requestedAt`. */
export async function reevaluateVisit(
  executor: QueryExecutor,
  { employeeId, facilityId, locationId, requestedAt }: VisitRow,
  currentTime: Date,
): Promise<AccessEvaluation> {
  const facts = await getAccessFacts(executor, {
    employeeId,
    facilityId,
    currentTime: requestedAt,
  });
  return evaluateAccess(facts, { locationId, currentTime, requestedAt });
}
