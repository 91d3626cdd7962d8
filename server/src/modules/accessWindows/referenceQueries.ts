import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { facilityVendors } from "../../db/schema/approvals.js";
import { groups } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { NotFoundError } from "../../errors.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";
import { buildLocationScope } from "../locations/queries.js";

/** Staff may name their own locations, and vendor roles those of the vendor's facilities. */
export async function assertLocationsAreVisible(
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

export async function assertVendorIsVisible(
  executor: QueryExecutor,
  actor: Actor,
  vendorId: string,
): Promise<void> {
  const isVisible = isFacilityActor(actor)
    ? await isVendorLinked(executor, actor.facilityId, vendorId)
    : actor.vendorId === vendorId;
  if (!isVisible) throw new NotFoundError("Vendor", vendorId);
}

export async function assertVendorOwnsGroup(
  executor: QueryExecutor,
  vendorId: string,
  groupId: string,
): Promise<void> {
  const rowCount = await executor.$count(
    groups,
    and(eq(groups.id, groupId), eq(groups.vendorId, vendorId)),
  );
  if (rowCount === 0) throw new NotFoundError("Group", groupId);
}

function buildVendorLocationScope(executor: QueryExecutor, vendorId: string): SQL {
  const facilityIds = executor
    .select({ facilityId: facilityVendors.facilityId })
    .from(facilityVendors)
    .where(eq(facilityVendors.vendorId, vendorId));
  return inArray(locations.facilityId, facilityIds);
}

async function isVendorLinked(
  executor: QueryExecutor,
  facilityId: string,
  vendorId: string,
): Promise<boolean> {
  const rowCount = await executor.$count(
    facilityVendors,
    and(eq(facilityVendors.facilityId, facilityId), eq(facilityVendors.vendorId, vendorId)),
  );
  return rowCount > 0;
}
