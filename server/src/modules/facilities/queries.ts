import { and, eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { type FacilityVendorRow, facilityVendors } from "../../db/schema/approvals.js";
import { facilities, type FacilityRow } from "../../db/schema/facilities.js";
import { NotFoundError } from "../../errors.js";
import type { FacilityActor } from "../auth/actor.js";

/** Not scoped: `facilityId` must come from the actor or from a record that the actor may see. */
export async function getFacilityRow(
  executor: QueryExecutor,
  facilityId: string,
): Promise<FacilityRow> {
  const [facility] = await executor.select().from(facilities).where(eq(facilities.id, facilityId));
  if (!facility) throw new NotFoundError("Facility", facilityId);
  return facility;
}

export async function getOwnFacilityRow(
  executor: QueryExecutor,
  actor: FacilityActor,
  facilityId: string,
): Promise<FacilityRow> {
  if (facilityId !== actor.facilityId) throw new NotFoundError("Facility", facilityId);
  return getFacilityRow(executor, facilityId);
}

export async function findFacilityByInviteCode(
  executor: QueryExecutor,
  inviteCode: string,
): Promise<FacilityRow | undefined> {
  const [facility] = await executor
    .select()
    .from(facilities)
    .where(eq(facilities.inviteCode, inviteCode));
  return facility;
}

export async function insertFacility(
  executor: QueryExecutor,
  values: typeof facilities.$inferInsert,
): Promise<FacilityRow> {
  return getSingleRow(await executor.insert(facilities).values(values).returning());
}

export async function updateFacilityRow(
  executor: QueryExecutor,
  facilityId: string,
  changes: Partial<FacilityRow>,
): Promise<FacilityRow> {
  return getSingleRow(
    await executor.update(facilities).set(changes).where(eq(facilities.id, facilityId)).returning(),
  );
}

export async function selectLinkedVendorIds(
  executor: QueryExecutor,
  facilityId: string,
): Promise<string[]> {
  const links = await executor
    .select({ vendorId: facilityVendors.vendorId })
    .from(facilityVendors)
    .where(eq(facilityVendors.facilityId, facilityId));
  return links.map(({ vendorId }) => vendorId);
}

/** An existing link is returned unchanged. */
export async function findOrInsertVendorLink(
  executor: QueryExecutor,
  values: typeof facilityVendors.$inferInsert,
): Promise<{ link: FacilityVendorRow; isNew: boolean }> {
  const [newLink] = await executor
    .insert(facilityVendors)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (newLink) return { link: newLink, isNew: true };

  const rows = await executor
    .select()
    .from(facilityVendors)
    .where(
      and(
        eq(facilityVendors.facilityId, values.facilityId),
        eq(facilityVendors.vendorId, values.vendorId),
      ),
    );
  return { link: getSingleRow(rows), isNew: false };
}
