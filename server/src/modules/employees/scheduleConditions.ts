import { eq, inArray, type SQL } from "drizzle-orm";
import { type PgColumn, QueryBuilder } from "drizzle-orm/pg-core";
import { facilityEmployees } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import type { EmployeeActor } from "../auth/actor.js";

const queryBuilder = new QueryBuilder({ casing: "snake_case" });

/** Restricts `facilityIdColumn` to the facilities to which the employee is submitted. */
export function buildEmployeeFacilityCondition(
  actor: EmployeeActor,
  facilityIdColumn: PgColumn,
): SQL {
  const facilityIds = queryBuilder
    .select({ facilityId: facilityEmployees.facilityId })
    .from(facilityEmployees)
    .where(eq(facilityEmployees.employeeId, actor.employeeId));
  return inArray(facilityIdColumn, facilityIds);
}

/** Restricts `groupIdColumn` to the employee's group. */
export function buildEmployeeGroupCondition(actor: EmployeeActor, groupIdColumn: PgColumn): SQL {
  const groupId = queryBuilder
    .select({ groupId: employees.groupId })
    .from(employees)
    .where(eq(employees.id, actor.employeeId));
  return eq(groupIdColumn, groupId);
}
