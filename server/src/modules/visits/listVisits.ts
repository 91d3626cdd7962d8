import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { assertVisibleFilter } from "./assertVisibleFilter.js";
import { selectVisitPage } from "./queries.js";
import type { Visit, VisitQuery } from "./schemas.js";
import { serializeVisits } from "./serializeVisits.js";

export async function listVisits(context: RequestContext, query: VisitQuery): Promise<Page<Visit>> {
  const { actor, database } = context;
  const { items, nextCursor } = await selectVisitPage(database, actor, query);
  // A matching visit already proves that the actor may know the filter's IDs.
  if (items.length === 0) await assertVisibleFilter(database, actor, query);
  return { items: await serializeVisits(context, items), nextCursor };
}
