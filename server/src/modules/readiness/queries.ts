import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { documentReviews } from "../../db/schema/approvals.js";
import { documents } from "../../db/schema/documents.js";
import { employees } from "../../db/schema/employees.js";
import { type LocationRow, locations } from "../../db/schema/locations.js";
import { accessWindows } from "../../db/schema/schedule.js";
import type { DocumentFact, WindowFact } from "../access/AccessFacts.js";
import { buildSubmissionCondition } from "../employees/conditions.js";

interface EmployeeFilter {
  vendorId: string;
  facilityId?: string;
  employeeId?: string;
}

interface VendorLinkKey {
  vendorId: string;
  facilityId: string;
}

export type ActiveLocation = Pick<LocationRow, "id" | "facilityId" | "name">;
export type WindowExtent = Pick<WindowFact, "locationId" | "toDate">;

/** The vendor's submitted employees. A disabled one matches only when `employeeId` names it. */
export function buildReadinessScope({
  vendorId,
  facilityId,
  employeeId,
}: EmployeeFilter): SQL | undefined {
  return and(
    eq(employees.vendorId, vendorId),
    employeeId ? eq(employees.id, employeeId) : isNull(employees.disabledAt),
    buildSubmissionCondition({ facilityId }),
  );
}

export async function selectSubmittedEmployeeIds(
  executor: QueryExecutor,
  filter: EmployeeFilter,
): Promise<string[]> {
  const rows = await executor
    .select({ id: employees.id })
    .from(employees)
    .where(buildReadinessScope(filter));
  return rows.map(({ id }) => id);
}

export function selectActiveLocations(
  executor: QueryExecutor,
  facilityIds: string[],
): Promise<ActiveLocation[]> {
  return executor
    .select({ id: locations.id, facilityId: locations.facilityId, name: locations.name })
    .from(locations)
    .where(and(inArray(locations.facilityId, facilityIds), eq(locations.active, true)))
    .orderBy(locations.name);
}

export function selectCompanyDocuments(
  executor: QueryExecutor,
  { vendorId, facilityId }: VendorLinkKey,
): Promise<DocumentFact[]> {
  return executor
    .select({
      ownerType: documents.ownerType,
      type: documents.type,
      issuedOn: documents.issuedOn,
      expiresOn: documents.expiresOn,
      status: documentReviews.status,
    })
    .from(documents)
    .innerJoin(documentReviews, eq(documentReviews.documentId, documents.id))
    .where(and(eq(documents.ownerId, vendorId), eq(documentReviews.facilityId, facilityId)));
}

/** The vendor's windows at active locations, for every group. */
export function selectWindowExtents(
  executor: QueryExecutor,
  { vendorId, facilityId }: VendorLinkKey,
): Promise<WindowExtent[]> {
  return executor
    .select({ locationId: accessWindows.locationId, toDate: accessWindows.toDate })
    .from(accessWindows)
    .innerJoin(locations, eq(locations.id, accessWindows.locationId))
    .where(
      and(
        eq(accessWindows.facilityId, facilityId),
        eq(accessWindows.vendorId, vendorId),
        eq(locations.active, true),
      ),
    );
}
