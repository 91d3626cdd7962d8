import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { locations } from "../../db/schema/locations.js";
import type { Geofence } from "./applyFix.js";

export async function getGeofence(executor: QueryExecutor, locationId: string): Promise<Geofence> {
  const { id, lat, lng, radiusM } = locations;
  return getSingleRow(
    await executor.select({ lat, lng, radiusM }).from(locations).where(eq(id, locationId)),
  );
}
