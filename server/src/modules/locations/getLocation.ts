import type { RequestContext } from "../../dependencies.js";
import type { FacilityActor } from "../auth/actor.js";
import { getLocationRow, selectResources } from "./queries.js";
import type { Location } from "./schemas.js";
import { serializeLocation } from "./serializeLocation.js";

export async function getLocation(
  { actor, database }: RequestContext<FacilityActor>,
  locationId: string,
): Promise<Location> {
  const location = await getLocationRow(database, actor, locationId);
  return serializeLocation(actor, location, await selectResources(database, [locationId]));
}
