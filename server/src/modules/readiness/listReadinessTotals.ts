import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { selectVendorFacilities } from "../vendors/queries.js";
import { evaluateReadiness, type ReadinessEvaluation } from "./evaluateReadiness.js";
import { loadDayFacts } from "./loadDayFacts.js";
import { selectSubmittedEmployeeIds } from "./queries.js";
import type { ReadinessTotal } from "./schemas.js";

/** One item for each facility that the vendor has joined, in a single page. */
export async function listReadinessTotals(
  { actor: { vendorId }, clock, database }: RequestContext<VendorAdminActor>,
  date: string | undefined,
): Promise<Page<ReadinessTotal>> {
  const currentTime = clock.getCurrentTime();
  const facilities = await selectVendorFacilities(database, vendorId);
  const employeeIds = await selectSubmittedEmployeeIds(database, { vendorId });
  const dayFacts = await loadDayFacts(database, {
    vendorId,
    facilities,
    employeeIds,
    currentTime,
    date,
  });

  const items = facilities.map(({ facilityId, name }) => {
    const evaluations = dayFacts
      .filter((facts) => facts.facilityId === facilityId)
      .map((facts) => evaluateReadiness(facts, currentTime));
    return {
      facilityId,
      facilityName: name,
      employeeCount: evaluations.length,
      clearedCount: evaluations.filter(({ isCleared }) => isCleared).length,
      unscheduledCount: evaluations.filter(isUnscheduled).length,
    };
  });
  return { items, nextCursor: null };
}

function isUnscheduled({ failures }: ReadinessEvaluation): boolean {
  return failures.length === 1 && failures[0]?.code === "outside_access_window";
}
