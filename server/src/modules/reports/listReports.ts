import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { PageQuery } from "../../schemas.js";
import type { AdminActor } from "../auth/actor.js";
import { selectReportPage } from "./queries.js";
import type { SavedReport } from "./schemas.js";
import { serializeReports } from "./serializeReports.js";

export async function listReports(
  { actor, database }: RequestContext<AdminActor>,
  query: PageQuery,
): Promise<Page<SavedReport>> {
  const { items, nextCursor } = await selectReportPage(database, actor, query);
  return { items: await serializeReports(database, items), nextCursor };
}
