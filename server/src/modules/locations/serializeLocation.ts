import type { LocationRow, ResourceRow } from "../../db/schema/locations.js";
import type { FacilityActor } from "../auth/actor.js";
import type { Location } from "./schemas.js";

export function serializeLocation(
  actor: FacilityActor,
  location: LocationRow,
  resources: ResourceRow[],
): Location {
  return {
    ...location,
    qrToken: actor.role === "admin" ? location.qrToken : undefined,
    resources: resources.filter(({ locationId }) => locationId === location.id),
  };
}
