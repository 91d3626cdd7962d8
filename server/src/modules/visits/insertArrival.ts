import { and, desc, eq, inArray, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { type VisitRow, visits } from "../../db/schema/visits.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
import type { Arrival } from "./checkArrival.js";
import type { NamedVisitRow } from "./queries.js";
import { CHECKED_OUT_STATES } from "./visitStates.js";

export type VisitOrigin = Pick<VisitRow, "proximity" | "isCheckInByName">;

const insertVisit = definePreparedQuery("insert_visit", (executor) => {
  const lastGrant = executor
    .select({ decidedAt: visits.decidedAt })
    .from(visits)
    .where(
      and(
        eq(visits.employeeId, sql.placeholder("employeeId")),
        eq(visits.facilityId, sql.placeholder("facilityId")),
        inArray(visits.state, CHECKED_OUT_STATES),
      ),
    )
    .orderBy(desc(visits.requestedAt))
    .limit(1);

  return executor
    .insert(visits)
    .values({
      facilityId: sql.placeholder("facilityId"),
      locationId: sql.placeholder("locationId"),
      vendorId: sql.placeholder("vendorId"),
      employeeId: sql.placeholder("employeeId"),
      isEmployeeKnown: sql.placeholder("isEmployeeKnown"),
      groupId: sql.placeholder("groupId"),
      portraitId: sql.placeholder("portraitId"),
      state: sql.placeholder("state"),
      failures: sql.placeholder("failures"),
      credentials: sql.placeholder("credentials"),
      proximity: sql.placeholder("proximity"),
      isCheckInByName: sql.placeholder("isCheckInByName"),
      requestedAt: sql.placeholder("requestedAt"),
      // As a bare placeholder, null would be encoded as JSON instead of SQL NULL.
      matchedHours: sql`${sql.placeholder("matchedHours")}`,
      lastVisitAt: sql`${lastGrant}`,
    })
    .returning();
});

export async function insertArrival(
  { transaction, currentTime }: UnitOfWork,
  { location, facts, evaluation }: Arrival,
  { proximity, isCheckInByName }: VisitOrigin,
): Promise<NamedVisitRow> {
  const isEmployeeKnown = facts.employeeStatus !== null;
  const rows = await insertVisit(transaction, {
    ...evaluation,
    state: evaluation.failures.length > 0 ? "alarm" : "requested",
    facilityId: facts.facilityId,
    locationId: location.id,
    vendorId: facts.vendorId,
    employeeId: facts.employeeId,
    isEmployeeKnown,
    groupId: isEmployeeKnown ? facts.groupId : null,
    portraitId: facts.portraitId,
    proximity,
    isCheckInByName,
    requestedAt: currentTime,
  });
  return {
    facilityName: facts.facilityName,
    timezone: facts.timezone,
    locationName: location.name,
    vendorName: facts.vendorName,
    employeeName: facts.employeeName,
    groupName: isEmployeeKnown ? facts.groupName : null,
    ...getSingleRow(rows),
  };
}
