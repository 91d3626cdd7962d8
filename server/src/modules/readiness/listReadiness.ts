import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import type { VendorActor } from "../auth/actor.js";
import { listAssignments } from "../bookings/listAssignments.js";
import { getEmployeeRow, selectEmployeePage } from "../employees/queries.js";
import { selectVendorFacilities } from "../vendors/queries.js";
import type { VendorFacility } from "../vendors/schemas.js";
import { canEnterNow, evaluateReadiness } from "./evaluateReadiness.js";
import { loadDayFacts } from "./loadDayFacts.js";
import { buildReadinessScope } from "./queries.js";
import type { Readiness, ReadinessQuery } from "./schemas.js";

/** One item per employee and facility. `limit` counts employees, so a page never splits one. */
export async function listReadiness(
  context: RequestContext<VendorActor>,
  query: ReadinessQuery,
): Promise<Page<Readiness>> {
  const { actor, clock, database } = context;
  const currentTime = clock.getCurrentTime();
  const facilities = await listFacilities(context, query.facilityId);
  const { items: employeeIds, nextCursor } = await listEmployeeIds(context, query);

  const unorderedFacts = await loadDayFacts(database, {
    vendorId: actor.vendorId,
    facilities,
    employeeIds,
    currentTime,
    date: query.date,
  });
  const dayFacts = employeeIds.flatMap((employeeId) =>
    unorderedFacts.filter((facts) => facts.employeeId === employeeId),
  );
  const assignments = await listAssignments(database, dayFacts, currentTime);

  const items = dayFacts.map((facts, index) => ({
    ...facts,
    ...evaluateReadiness(facts, currentTime),
    id: `${facts.employeeId}:${facts.facilityId}`,
    canEnterNow: canEnterNow(facts, currentTime),
    assignments: facts.isToday ? (assignments[index] ?? []) : [],
  }));
  return { items, nextCursor };
}

async function listFacilities(
  { actor, database }: RequestContext<VendorActor>,
  facilityId: string | undefined,
): Promise<VendorFacility[]> {
  const facilities = await selectVendorFacilities(database, actor.vendorId);
  if (!facilityId) return facilities;

  const facility = facilities.find((candidate) => candidate.facilityId === facilityId);
  if (!facility) throw new NotFoundError("Facility", facilityId);
  return [facility];
}

async function listEmployeeIds(
  { actor, database }: RequestContext<VendorActor>,
  query: ReadinessQuery,
): Promise<Page<string>> {
  // Throws NotFoundError for an employeeId that the actor may not see.
  if (query.employeeId) await getEmployeeRow(database, actor, query.employeeId);

  const condition = buildReadinessScope({
    vendorId: actor.vendorId,
    facilityId: query.facilityId,
    employeeId: actor.role === "employee" ? actor.employeeId : query.employeeId,
  });
  const { items, nextCursor } = await selectEmployeePage(database, condition, query);
  return { items: items.map(({ id }) => id), nextCursor };
}
