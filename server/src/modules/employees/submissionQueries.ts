import { and, eq, getTableColumns, inArray } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import {
  type FacilityEmployeeRow,
  facilityEmployees,
  type FacilityVendorRow,
  facilityVendors,
} from "../../db/schema/approvals.js";
import { facilities } from "../../db/schema/facilities.js";
import { NotFoundError } from "../../errors.js";
import type { VendorAdminActor } from "../auth/actor.js";

export interface Submission extends FacilityEmployeeRow {
  facilityName: string;
}

export function selectSubmissions(
  executor: QueryExecutor,
  employeeIds: string[],
): Promise<Submission[]> {
  return executor
    .select({ ...getTableColumns(facilityEmployees), facilityName: facilities.name })
    .from(facilityEmployees)
    .innerJoin(facilities, eq(facilities.id, facilityEmployees.facilityId))
    .where(inArray(facilityEmployees.employeeId, employeeIds))
    .orderBy(facilities.name, facilities.id);
}

/** A facility that the vendor has not joined is reported as not found. */
export async function getFacilityLink(
  executor: QueryExecutor,
  { vendorId }: VendorAdminActor,
  facilityId: string,
): Promise<FacilityVendorRow> {
  const [link] = await executor
    .select()
    .from(facilityVendors)
    .where(and(eq(facilityVendors.facilityId, facilityId), eq(facilityVendors.vendorId, vendorId)));
  if (!link) throw new NotFoundError("Facility", facilityId);
  return link;
}
