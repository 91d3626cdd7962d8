import { and, eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { facilityEmployees } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import { ForbiddenError, NotFoundError } from "../../errors.js";
import type { FacilityActor } from "../auth/actor.js";

export async function assertEmployeeSubmitted(
  executor: QueryExecutor,
  { facilityId }: FacilityActor,
  employeeId: string,
): Promise<void> {
  const submissionCount = await executor.$count(
    facilityEmployees,
    and(eq(facilityEmployees.facilityId, facilityId), eq(facilityEmployees.employeeId, employeeId)),
  );
  if (submissionCount === 0) throw new NotFoundError("Employee", employeeId);
}

/** A user can be both staff and a vendor's employee, but never decides their own entry. */
export async function assertNotOwnEntry(
  executor: QueryExecutor,
  { userId }: FacilityActor,
  employeeId: string,
): Promise<void> {
  const ownRecordCount = await executor.$count(
    employees,
    and(eq(employees.id, employeeId), eq(employees.userId, userId)),
  );
  if (ownRecordCount > 0) {
    throw new ForbiddenError("own_visit", `Employee ${employeeId} belongs to the deciding user`);
  }
}
