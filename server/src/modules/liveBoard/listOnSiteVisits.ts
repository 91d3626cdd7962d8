import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { FacilityActor } from "../auth/actor.js";
import { listAssignments } from "../bookings/listAssignments.js";
import { limitActorToLocation } from "../locations/limitActorToLocation.js";
import { getLatestFlag, isOverdue } from "../visits/visitStates.js";
import { selectOnSitePage } from "./queries.js";
import type { LiveBoardQuery, OnSiteVisit } from "./schemas.js";

/** The granted visits, latest check-in first. */
export async function listOnSiteVisits(
  { actor, clock, database }: RequestContext<FacilityActor>,
  query: LiveBoardQuery,
): Promise<Page<OnSiteVisit>> {
  const currentTime = clock.getCurrentTime();
  const { facilityId, locationIds } = await limitActorToLocation(database, actor, query.locationId);

  const { items: rows, nextCursor } = await selectOnSitePage(
    database,
    { facilityId, locationIds },
    query,
  );
  const subjects = rows.map(({ employeeId, groupId }) => ({ employeeId, groupId, facilityId }));
  const assignments = await listAssignments(database, subjects, currentTime);

  const items = rows.map((row, index) => ({
    assignments: assignments[index] ?? [],
    flag: getLatestFlag(row),
    isOverdue: isOverdue({ state: "granted", decidedAt: row.decidedAt }, currentTime),
    ...row,
  }));
  return { items, nextCursor };
}
