import { getDistance } from "geolib";
import type { LocationRow } from "../../db/schema/locations.js";
import type { Proximity } from "../../db/schema/visits.js";
import type { Position } from "./schemas.js";

const GEOFENCE_TOLERANCE_M = 25;

/** Returns `unknown` for a position that is outside, but whose `accuracyM` reaches the geofence. */
export function classifyPosition(
  { lat, lng, radiusM }: Pick<LocationRow, "lat" | "lng" | "radiusM">,
  position: Position,
): Proximity {
  const distanceM = getDistance({ lat, lng }, position);
  if (distanceM <= radiusM + GEOFENCE_TOLERANCE_M) return "inside";
  return distanceM - (position.accuracyM ?? 0) <= radiusM ? "unknown" : "outside";
}
