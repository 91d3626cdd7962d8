import { and, eq, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { QueryExecutor } from "../../db/client.js";
import { facilityVendors } from "../../db/schema/approvals.js";
import { vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";

/** Restricts `vendorIdColumn` to the actor's own vendor, or to those linked to its facility. */
export function buildVendorScope(actor: Actor, vendorIdColumn: PgColumn): SQL {
  if (!isFacilityActor(actor)) return eq(vendorIdColumn, actor.vendorId);
  const isLinked = and(
    eq(facilityVendors.facilityId, actor.facilityId),
    eq(facilityVendors.vendorId, vendorIdColumn),
  );
  return sql`exists (select from ${facilityVendors} where ${isLinked})`;
}

export async function assertVendorVisible(
  executor: QueryExecutor,
  actor: Actor,
  vendorId: string,
): Promise<void> {
  const condition = and(eq(vendors.id, vendorId), buildVendorScope(actor, vendors.id));
  const vendorCount = await executor.$count(vendors, condition);
  if (vendorCount === 0) throw new NotFoundError("Vendor", vendorId);
}
