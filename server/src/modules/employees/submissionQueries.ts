import { and, desc, eq, getTableColumns, inArray, ne } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import {
  type FacilityEmployeeRow,
  facilityEmployees,
  type FacilityVendorRow,
  facilityVendors,
} from "../../db/schema/approvals.js";
import { auditEvents } from "../../db/schema/auditEvents.js";
import { facilities } from "../../db/schema/facilities.js";
import type { UnitOfWork } from "../../db/unitOfWork.js";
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

export async function selectSubmittedFacilityIds(
  executor: QueryExecutor,
  employeeId: string,
): Promise<string[]> {
  const rows = await executor
    .select()
    .from(facilityEmployees)
    .where(eq(facilityEmployees.employeeId, employeeId));
  return rows.map(({ facilityId }) => facilityId);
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

/** Returns the IDs of the employees that became pending: new submissions and rejected ones. */
export async function upsertSubmissions(
  { transaction, currentTime }: UnitOfWork,
  facilityId: string,
  employeeIds: string[],
): Promise<string[]> {
  const earlierReasons = await selectLastDecisionReasons(transaction, facilityId, employeeIds);
  const rows = await transaction
    .insert(facilityEmployees)
    .values(
      employeeIds.map((employeeId) => ({
        facilityId,
        employeeId,
        reason: earlierReasons.get(employeeId),
        updatedAt: currentTime,
      })),
    )
    .onConflictDoUpdate({
      target: [facilityEmployees.facilityId, facilityEmployees.employeeId],
      set: { status: "pending", updatedAt: currentTime },
      setWhere: eq(facilityEmployees.status, "rejected"),
    })
    .returning();
  return rows.map(({ employeeId }) => employeeId);
}

/** Withdrawing deletes a submission, so an earlier rejection is recovered from the audit trail. */
async function selectLastDecisionReasons(
  executor: QueryExecutor,
  facilityId: string,
  employeeIds: string[],
): Promise<Map<string, string | null>> {
  const decisions = await executor
    .selectDistinctOn([auditEvents.subjectId])
    .from(auditEvents)
    .where(
      and(
        inArray(auditEvents.subjectId, employeeIds),
        eq(auditEvents.facilityId, facilityId),
        inArray(auditEvents.action, ["employee.approve", "employee.reject"]),
      ),
    )
    .orderBy(auditEvents.subjectId, desc(auditEvents.sequenceNumber));
  const rejections = decisions.filter(({ action }) => action === "employee.reject");
  return new Map(rejections.map(({ subjectId, details }) => [subjectId, details.reason ?? null]));
}

/** Returns the submissions that had been decided. `reason` is kept for the next reviewer. */
export function resetSubmissions(
  { transaction, currentTime }: UnitOfWork,
  employeeId: string,
): Promise<FacilityEmployeeRow[]> {
  return transaction
    .update(facilityEmployees)
    .set({ status: "pending", updatedAt: currentTime })
    .where(
      and(eq(facilityEmployees.employeeId, employeeId), ne(facilityEmployees.status, "pending")),
    )
    .returning();
}

/** Returns false when the employee was not submitted to `facilityId`. */
export async function deleteSubmission(
  executor: QueryExecutor,
  facilityId: string,
  employeeId: string,
): Promise<boolean> {
  const rows = await executor
    .delete(facilityEmployees)
    .where(
      and(
        eq(facilityEmployees.facilityId, facilityId),
        eq(facilityEmployees.employeeId, employeeId),
      ),
    )
    .returning();
  return rows.length > 0;
}
