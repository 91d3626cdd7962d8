import { and, count, countDistinct, eq, isNull } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { type FacilityVendorRow, facilityVendors } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { type VendorRow, vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import { buildSubmissionCondition } from "../employees/conditions.js";
import type { Vendor, VendorFacility, VendorSummary } from "./schemas.js";

const VENDOR_ORDER: PageOrder = {
  sortColumn: vendors.name,
  idColumn: vendors.id,
  direction: "asc",
};

type LinkedVendorRow = Pick<VendorRow, "id" | "name" | "contactEmail"> &
  Pick<FacilityVendorRow, "status" | "reason">;

/** Throws NotFoundError unless the vendor has joined the facility. */
export async function getLinkedVendorRow(
  executor: QueryExecutor,
  facilityId: string,
  vendorId: string,
): Promise<LinkedVendorRow> {
  const [vendor] = await executor
    .select({
      id: vendors.id,
      name: vendors.name,
      contactEmail: vendors.contactEmail,
      status: facilityVendors.status,
      reason: facilityVendors.reason,
    })
    .from(vendors)
    .innerJoin(facilityVendors, eq(facilityVendors.vendorId, vendors.id))
    .where(and(eq(vendors.id, vendorId), eq(facilityVendors.facilityId, facilityId)));
  if (!vendor) throw new NotFoundError("Vendor", vendorId);
  return vendor;
}

export async function selectVendorPage(
  executor: QueryExecutor,
  facilityId: string,
  query: PageQuery,
): Promise<Page<VendorSummary>> {
  const rows = await executor
    .select({
      id: vendors.id,
      name: vendors.name,
      status: facilityVendors.status,
      employeeCount: executor.$count(
        employees,
        and(
          eq(employees.vendorId, vendors.id),
          isNull(employees.disabledAt),
          buildSubmissionCondition({ facilityId }),
        ),
      ),
    })
    .from(vendors)
    .innerJoin(facilityVendors, eq(facilityVendors.vendorId, vendors.id))
    .where(
      and(
        eq(facilityVendors.facilityId, facilityId),
        buildCursorCondition(VENDOR_ORDER, query.cursor),
      ),
    )
    .orderBy(...buildOrderBy(VENDOR_ORDER))
    .limit(query.limit + 1);
  return buildPage(rows, query, (row) => row.name);
}

export function selectVendorFacilities(
  executor: QueryExecutor,
  vendorId: string,
): Promise<VendorFacility[]> {
  return executor
    .select({
      facilityId: facilities.id,
      name: facilities.name,
      timezone: facilities.timezone,
      status: facilityVendors.status,
      reason: facilityVendors.reason,
    })
    .from(facilityVendors)
    .innerJoin(facilities, eq(facilities.id, facilityVendors.facilityId))
    .where(eq(facilityVendors.vendorId, vendorId))
    .orderBy(facilities.name, facilities.id);
}

/** Counts enabled employees and their groups; with `facilityId`, only employees submitted there. */
export async function countEmployeesAndGroups(
  executor: QueryExecutor,
  { vendorId, facilityId }: { vendorId: string; facilityId?: string },
): Promise<Pick<Vendor, "employeeCount" | "groupCount">> {
  return getSingleRow(
    await executor
      .select({ employeeCount: count(), groupCount: countDistinct(employees.groupId) })
      .from(employees)
      .where(
        and(
          eq(employees.vendorId, vendorId),
          isNull(employees.disabledAt),
          facilityId ? buildSubmissionCondition({ facilityId }) : undefined,
        ),
      ),
  );
}
