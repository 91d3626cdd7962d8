import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { facilities } from "../../db/schema/facilities.js";
import type { Role } from "../../db/schema/memberships.js";
import { vendors } from "../../db/schema/vendors.js";
import type { AdminActor, VendorAdminActor } from "../auth/actor.js";
import { assertUnlimitedAdmin } from "../auth/locationLimit.js";

/** Facilities and vendors manage their staff and invitations by the same rules. */
export interface Organization {
  kind: "facility" | "vendor";
  id: string;
}

export type OrganizationAdmin = AdminActor | VendorAdminActor;

const TABLES = { facility: facilities, vendor: vendors };

export function getOrganizationKind(role: Role): Organization["kind"] {
  return role === "admin" || role === "security" ? "facility" : "vendor";
}

/** Throws ForbiddenError for a facility admin with a location limit. */
export function getManagedOrganization(actor: OrganizationAdmin): Organization {
  if (actor.role === "vendor_admin") return { kind: "vendor", id: actor.vendorId };
  assertUnlimitedAdmin(actor);
  return { kind: "facility", id: actor.facilityId };
}

export async function getOrganizationName(
  executor: QueryExecutor,
  { kind, id }: Organization,
): Promise<string> {
  const table = TABLES[kind];
  const rows = await executor.select({ name: table.name }).from(table).where(eq(table.id, id));
  return getSingleRow(rows).name;
}

/** Serializes changes to the staff. The lock does not block inserts that reference the row. */
export async function lockOrganization(
  executor: QueryExecutor,
  { kind, id }: Organization,
): Promise<void> {
  const table = TABLES[kind];
  await executor.select({ id: table.id }).from(table).where(eq(table.id, id)).for("no key update");
}
