import type { QueryExecutor } from "../../db/client.js";
import type { LocationRow } from "../../db/schema/locations.js";
import { InvalidFieldError } from "../../errors.js";
import type { FacilityActor } from "../auth/actor.js";
import { getLocationRow } from "../locations/queries.js";

export async function getActiveLocation(
  executor: QueryExecutor,
  actor: FacilityActor,
  locationId: string,
): Promise<LocationRow> {
  const location = await getLocationRow(executor, actor, locationId);
  if (!location.active) {
    throw new InvalidFieldError("locationId", "must be an active location", "location_closed");
  }
  return location;
}
