import type { QueryExecutor } from "../../db/client.js";
import type { FacilityActor } from "../auth/actor.js";
import { selectEntries } from "./entryQueries.js";
import { getRollCallSummary } from "./queries.js";
import type { RollCall } from "./schemas.js";

export async function getRollCall(
  executor: QueryExecutor,
  actor: FacilityActor,
  rollCallId: string,
): Promise<RollCall> {
  const summary = await getRollCallSummary(executor, actor, rollCallId);
  return { ...summary, entries: await selectEntries(executor, actor, rollCallId) };
}
