import type { QueryExecutor } from "../../db/client.js";
import type { RequestContext } from "../../dependencies.js";
import { NotFoundError } from "../../errors.js";
import type { AdminActor, VendorAdminActor } from "../auth/actor.js";
import { selectVendorLocks } from "../lockout/queries.js";
import { getVendorRow } from "./profileQueries.js";
import { countEmployeesAndGroups, getLinkedVendorRow, selectVendorFacilities } from "./queries.js";
import type { Vendor } from "./schemas.js";

export async function getVendor(
  { actor, database }: RequestContext<AdminActor | VendorAdminActor>,
  vendorId: string,
): Promise<Vendor> {
  if (actor.role === "admin") return getLinkedVendor(database, actor.facilityId, vendorId);
  if (vendorId !== actor.vendorId) throw new NotFoundError("Vendor", vendorId);
  return getOwnVendor(database, vendorId);
}

/** The vendor as its own admins see it. */
export async function getOwnVendor(executor: QueryExecutor, vendorId: string): Promise<Vendor> {
  const vendor = await getVendorRow(executor, vendorId);
  const counts = await countEmployeesAndGroups(executor, { vendorId });
  return { ...vendor, ...counts, facilities: await selectVendorFacilities(executor, vendorId) };
}

async function getLinkedVendor(
  executor: QueryExecutor,
  facilityId: string,
  vendorId: string,
): Promise<Vendor> {
  const vendor = await getLinkedVendorRow(executor, facilityId, vendorId);
  const counts = await countEmployeesAndGroups(executor, { facilityId, vendorId });
  const [lock] = await selectVendorLocks(executor, { facilityId, vendorId });
  return { ...vendor, ...counts, lock };
}
