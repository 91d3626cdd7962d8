import type { QueryExecutor } from "../../db/client.js";
import type { FacilityActor } from "../auth/actor.js";
import { assertLocationsVisible } from "./assertLocationsVisible.js";

/** Applies a request's optional `locationId` filter as the actor's location limit. */
export async function limitActorToLocation(
  executor: QueryExecutor,
  actor: FacilityActor,
  locationId: string | undefined,
): Promise<FacilityActor> {
  if (!locationId) return actor;
  await assertLocationsVisible(executor, actor, [locationId]);
  return { ...actor, locationIds: [locationId] };
}
