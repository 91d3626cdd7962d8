import { getSingleRow } from "../../db/getSingleRow.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { getReportRow } from "./queries.js";
import type { SavedReport } from "./schemas.js";
import { serializeReports } from "./serializeReports.js";

export async function getReport(
  { actor, database }: RequestContext<AdminActor>,
  reportId: string,
): Promise<SavedReport> {
  const report = await getReportRow(database, actor, reportId);
  return getSingleRow(await serializeReports(database, [report]));
}
