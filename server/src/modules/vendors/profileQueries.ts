import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { facilityVendors } from "../../db/schema/approvals.js";
import { type VendorRow, vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import type { VendorAdminActor } from "../auth/actor.js";

export async function getVendorRow(executor: QueryExecutor, vendorId: string): Promise<VendorRow> {
  return getSingleRow(await executor.select().from(vendors).where(eq(vendors.id, vendorId)));
}

export async function getOwnVendorRow(
  executor: QueryExecutor,
  actor: VendorAdminActor,
  vendorId: string,
): Promise<VendorRow> {
  if (vendorId !== actor.vendorId) throw new NotFoundError("Vendor", vendorId);
  return getVendorRow(executor, vendorId);
}

export async function findVendorByInviteCode(
  executor: QueryExecutor,
  inviteCode: string,
): Promise<VendorRow | undefined> {
  const [vendor] = await executor.select().from(vendors).where(eq(vendors.inviteCode, inviteCode));
  return vendor;
}

export async function insertVendor(
  executor: QueryExecutor,
  values: typeof vendors.$inferInsert,
): Promise<VendorRow> {
  return getSingleRow(await executor.insert(vendors).values(values).returning());
}

export async function updateVendorRow(
  executor: QueryExecutor,
  vendorId: string,
  changes: Partial<VendorRow>,
): Promise<VendorRow> {
  return getSingleRow(
    await executor.update(vendors).set(changes).where(eq(vendors.id, vendorId)).returning(),
  );
}

export async function selectLinkedFacilityIds(
  executor: QueryExecutor,
  vendorId: string,
): Promise<string[]> {
  const links = await executor
    .select({ facilityId: facilityVendors.facilityId })
    .from(facilityVendors)
    .where(eq(facilityVendors.vendorId, vendorId));
  return links.map(({ facilityId }) => facilityId);
}
