import { and, eq, inArray } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { locations } from "../../db/schema/locations.js";
import { ConflictError, NotFoundError } from "../../errors.js";
import type { Organization } from "./organization.js";
import { findStaffMemberByEmail, hasOtherUnlimitedAdmin } from "./queries.js";

/** Call `lockOrganization` first, or two admins can each remove the other. */
export async function assertOtherAdminRemains(
  executor: QueryExecutor,
  organization: Organization,
  membershipId: string,
): Promise<void> {
  if (await hasOtherUnlimitedAdmin(executor, organization, membershipId)) return;
  throw new ConflictError(
    "last_admin",
    `Membership ${membershipId} is the last admin with empty locationIds`,
  );
}

export async function assertNotStaffMember(
  executor: QueryExecutor,
  organization: Organization,
  email: string,
): Promise<void> {
  const member = await findStaffMemberByEmail(executor, organization, email);
  if (member) throw new ConflictError("already_member", `email belongs to membership ${member.id}`);
}

/** An unknown ID is refused, never dropped: dropping the last one would grant every location. */
export async function assertOwnLocations(
  executor: QueryExecutor,
  organization: Organization,
  locationIds: string[],
): Promise<void> {
  const ownLocations = await executor
    .select({ id: locations.id })
    .from(locations)
    .where(and(eq(locations.facilityId, organization.id), inArray(locations.id, locationIds)));
  const ownIds = new Set(ownLocations.map(({ id }) => id));
  const unknownId = locationIds.find((locationId) => !ownIds.has(locationId));
  if (unknownId) throw new NotFoundError("Location", unknownId);
}
