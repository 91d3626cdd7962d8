import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { facilityVendors } from "../../db/schema/approvals.js";
import { locations } from "../../db/schema/locations.js";
import { NotFoundError } from "../../errors.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";
import { buildLocationScope } from "./queries.js";

/** Staff may name their own locations, and vendor roles those of the vendor's facilities. */
export async function assertLocationsVisible(
  executor: QueryExecutor,
  actor: Actor,
  locationIds: string[],
): Promise<void> {
  const scope = isFacilityActor(actor)
    ? buildLocationScope(actor)
    : buildVendorLocationScope(executor, actor.vendorId);
  const rows = await executor
    .select({ id: locations.id })
    .from(locations)
    .where(and(inArray(locations.id, locationIds), scope));

  const unknownId = locationIds.find((locationId) => !rows.some(({ id }) => id === locationId));
  if (unknownId) throw new NotFoundError("Location", unknownId);
}

function buildVendorLocationScope(executor: QueryExecutor, vendorId: string): SQL {
  const facilityIds = executor
    .select({ facilityId: facilityVendors.facilityId })
    .from(facilityVendors)
    .where(eq(facilityVendors.vendorId, vendorId));
  return inArray(locations.facilityId, facilityIds);
}
