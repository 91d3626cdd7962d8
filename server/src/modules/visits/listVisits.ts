import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { getEmployeeRow } from "../employees/queries.js";
import { selectVisitPage } from "./queries.js";
import type { Visit, VisitQuery } from "./schemas.js";
import { serializeVisits } from "./serializeVisits.js";

export async function listVisits(context: RequestContext, query: VisitQuery): Promise<Page<Visit>> {
  const { actor, database } = context;
  const { items, nextCursor } = await selectVisitPage(database, actor, query);
  // A matching visit already proves that the actor may know `employeeId`.
  if (query.employeeId && items.length === 0) {
    await getEmployeeRow(database, actor, query.employeeId);
  }
  return { items: await serializeVisits(context, items), nextCursor };
}
