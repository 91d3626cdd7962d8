import type { RequestContext } from "../../dependencies.js";
import { getVisitRow } from "./queries.js";
import { reevaluateVisit } from "./reevaluateVisit.js";
import type { Visit } from "./schemas.js";
import { serializeVisit } from "./serializeVisits.js";

export async function getVisit(context: RequestContext, visitId: string): Promise<Visit> {
  const { actor, clock, database } = context;
  const row = await getVisitRow(database, actor, visitId);
  const visit = await serializeVisit(context, row);

  const isPass = actor.role === "employee" && visit.state === "granted" && !visit.noPassReason;
  if (!isPass) return visit;
  const { failures } = await reevaluateVisit(database, row, clock.getCurrentTime());
  return failures.length > 0 ? { ...visit, noPassReason: "check_failed" } : visit;
}
