import { and, eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { employees } from "../../db/schema/employees.js";
import { ForbiddenError } from "../../errors.js";
import type { FacilityActor } from "../auth/actor.js";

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
