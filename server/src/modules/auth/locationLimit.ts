import { inArray, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { ForbiddenError } from "../../errors.js";
import type { AdminActor, FacilityActor } from "./actor.js";

export function hasLocationLimit(actor: FacilityActor): boolean {
  return actor.locationIds.length > 0;
}

/** Restricts `locationIdColumn` to the actor's locations. Always combine it with `facilityId`. */
export function buildLocationLimit(
  actor: FacilityActor,
  locationIdColumn: PgColumn,
): SQL | undefined {
  return hasLocationLimit(actor) ? inArray(locationIdColumn, actor.locationIds) : undefined;
}

/** Staff and facility settings are managed only by admins without a location limit. */
export function assertUnlimitedAdmin(actor: AdminActor): void {
  if (hasLocationLimit(actor)) {
    throw new ForbiddenError(
      "location_limited",
      "The operation requires an admin with empty locationIds",
    );
  }
}
