import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { getEmployeeRow } from "../employees/queries.js";
import { assertLocationsVisible } from "../locations/assertLocationsVisible.js";
import { selectVisitPage } from "./queries.js";
import type { Visit, VisitQuery } from "./schemas.js";
import { serializeVisits } from "./serializeVisits.js";

export async function listVisits(context: RequestContext, query: VisitQuery): Promise<Page<Visit>> {
  const { items, nextCursor } = await selectVisitPage(context.database, context.actor, query);
  // A matching visit already proves that the actor may know the filter's IDs.
  if (items.length === 0) await assertFilterVisible(context, query);
  return { items: await serializeVisits(context, items), nextCursor };
}

async function assertFilterVisible(
  { actor, database }: RequestContext,
  { locationId, employeeId }: VisitQuery,
): Promise<void> {
  if (locationId) await assertLocationsVisible(database, actor, [locationId]);
  if (employeeId) await getEmployeeRow(database, actor, employeeId);
}
