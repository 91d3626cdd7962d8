import { and, eq, getTableColumns } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { facilityEmployees, facilityVendors } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import { facilities, type FacilityRow } from "../../db/schema/facilities.js";
import { vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import type { VendorActor } from "../auth/actor.js";
import type { OwnerReference } from "./schemas.js";

export interface DocumentOwner extends OwnerReference {
  name: string;
  /** The facilities that a vendor has joined, or to which an employee is submitted. */
  facilities: FacilityRow[];
}

/** A vendor admin manages the company's and its employees' documents; an employee only their own. */
export async function getDocumentOwner(
  executor: QueryExecutor,
  actor: VendorActor,
  { ownerType, ownerId }: OwnerReference,
): Promise<DocumentOwner> {
  const isAllowed = actor.role === "vendor_admin" || actor.employeeId === ownerId;
  const [owner] = isAllowed
    ? await selectOwnerName(executor, actor.vendorId, { ownerType, ownerId })
    : [];
  if (!owner) throw new NotFoundError("Document owner", ownerId);

  const selectFacilities =
    ownerType === "vendor" ? selectJoinedFacilities : selectSubmittedFacilities;
  return {
    ownerType,
    ownerId,
    name: owner.name,
    facilities: await selectFacilities(executor, ownerId),
  };
}

function selectJoinedFacilities(executor: QueryExecutor, vendorId: string): Promise<FacilityRow[]> {
  return executor
    .select(getTableColumns(facilities))
    .from(facilityVendors)
    .innerJoin(facilities, eq(facilities.id, facilityVendors.facilityId))
    .where(eq(facilityVendors.vendorId, vendorId))
    .orderBy(facilities.name);
}

function selectSubmittedFacilities(
  executor: QueryExecutor,
  employeeId: string,
): Promise<FacilityRow[]> {
  return executor
    .select(getTableColumns(facilities))
    .from(facilityEmployees)
    .innerJoin(facilities, eq(facilities.id, facilityEmployees.facilityId))
    .where(eq(facilityEmployees.employeeId, employeeId))
    .orderBy(facilities.name);
}

function selectOwnerName(
  executor: QueryExecutor,
  vendorId: string,
  { ownerType, ownerId }: OwnerReference,
): Promise<{ name: string }[]> {
  if (ownerType === "vendor") {
    return executor
      .select({ name: vendors.name })
      .from(vendors)
      .where(and(eq(vendors.id, ownerId), eq(vendors.id, vendorId)));
  }
  return executor
    .select({ name: employees.fullName })
    .from(employees)
    .where(and(eq(employees.id, ownerId), eq(employees.vendorId, vendorId)));
}
