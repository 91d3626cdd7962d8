import { and, eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { facilityVendors } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { NotFoundError } from "../../errors.js";
import { type Actor, isFacilityActor, type VendorActor } from "../auth/actor.js";
import { getLocationRow } from "../locations/queries.js";
import { assertEmployeeSubmitted } from "./employeeChecks.js";

/** Throws NotFoundError when a list's filter names another tenant's location or employee. */
export async function assertVisibleFilter(
  executor: QueryExecutor,
  actor: Actor,
  { locationId, employeeId }: { locationId?: string; employeeId?: string },
): Promise<void> {
  if (isFacilityActor(actor)) {
    if (locationId) await getLocationRow(executor, actor, locationId);
    if (employeeId) await assertEmployeeSubmitted(executor, actor, employeeId);
  } else {
    if (locationId) await assertJoinedLocation(executor, actor, locationId);
    if (employeeId) await assertVendorEmployee(executor, actor, employeeId);
  }
}

async function assertJoinedLocation(
  executor: QueryExecutor,
  { vendorId }: VendorActor,
  locationId: string,
): Promise<void> {
  const [location] = await executor
    .select({ id: locations.id })
    .from(locations)
    .innerJoin(facilityVendors, eq(facilityVendors.facilityId, locations.facilityId))
    .where(and(eq(locations.id, locationId), eq(facilityVendors.vendorId, vendorId)));
  if (!location) throw new NotFoundError("Location", locationId);
}

async function assertVendorEmployee(
  executor: QueryExecutor,
  { vendorId }: VendorActor,
  employeeId: string,
): Promise<void> {
  const employeeCount = await executor.$count(
    employees,
    and(eq(employees.id, employeeId), eq(employees.vendorId, vendorId)),
  );
  if (employeeCount === 0) throw new NotFoundError("Employee", employeeId);
}
