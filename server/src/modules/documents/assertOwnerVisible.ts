import { and, eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { facilityEmployees, facilityVendors } from "../../db/schema/approvals.js";
import { NotFoundError } from "../../errors.js";
import { hasEmployee } from "../employees/enrollmentQueries.js";
import type { DocumentActor } from "./documentScope.js";

/** Throws NotFoundError unless `ownerId` is a vendor or an employee that `actor` may see. */
export async function assertOwnerVisible(
  executor: QueryExecutor,
  actor: DocumentActor,
  ownerId: string,
): Promise<void> {
  if (!(await isOwnerVisible(executor, actor, ownerId))) {
    throw new NotFoundError("Document owner", ownerId);
  }
}

async function isOwnerVisible(
  executor: QueryExecutor,
  actor: DocumentActor,
  ownerId: string,
): Promise<boolean> {
  if (actor.role === "admin") return isLinkedToFacility(executor, actor.facilityId, ownerId);
  if (ownerId === actor.vendorId) return true;
  if (actor.role === "employee") return ownerId === actor.employeeId;

  return hasEmployee(executor, actor.vendorId, ownerId);
}

async function isLinkedToFacility(
  executor: QueryExecutor,
  facilityId: string,
  ownerId: string,
): Promise<boolean> {
  const vendorLinks = executor
    .select({ ownerId: facilityVendors.vendorId })
    .from(facilityVendors)
    .where(and(eq(facilityVendors.facilityId, facilityId), eq(facilityVendors.vendorId, ownerId)));
  const employeeLinks = executor
    .select({ ownerId: facilityEmployees.employeeId })
    .from(facilityEmployees)
    .where(
      and(eq(facilityEmployees.facilityId, facilityId), eq(facilityEmployees.employeeId, ownerId)),
    );
  return (await vendorLinks.unionAll(employeeLinks)).length > 0;
}
