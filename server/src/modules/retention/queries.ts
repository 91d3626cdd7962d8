import { and, eq, exists, lte, or } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { type FacilityEmployeeRow, facilityEmployees } from "../../db/schema/approvals.js";
import { type DocumentRow, documents } from "../../db/schema/documents.js";
import {
  type EmployeeRow,
  employees,
  type PortraitRow,
  portraits,
} from "../../db/schema/employees.js";

/** The employees disabled at or before `cutoff` who still have a portrait or a document. */
export function selectEmployeesPastRetention(
  executor: QueryExecutor,
  cutoff: Date,
): Promise<{ id: string }[]> {
  const ownPortraits = executor
    .select()
    .from(portraits)
    .where(eq(portraits.employeeId, employees.id));
  const ownDocuments = executor.select().from(documents).where(eq(documents.ownerId, employees.id));
  return executor
    .select({ id: employees.id })
    .from(employees)
    .where(and(lte(employees.disabledAt, cutoff), or(exists(ownPortraits), exists(ownDocuments))));
}

export async function lockEmployeePastRetention(
  executor: QueryExecutor,
  employeeId: string,
  cutoff: Date,
): Promise<EmployeeRow | undefined> {
  const [employee] = await executor
    .select()
    .from(employees)
    .where(and(eq(employees.id, employeeId), lte(employees.disabledAt, cutoff)))
    .for("no key update");
  return employee;
}

export function deleteAllSubmissions(
  executor: QueryExecutor,
  employeeId: string,
): Promise<FacilityEmployeeRow[]> {
  return executor
    .delete(facilityEmployees)
    .where(eq(facilityEmployees.employeeId, employeeId))
    .returning();
}

export function deleteAllPortraits(
  executor: QueryExecutor,
  employeeId: string,
): Promise<PortraitRow[]> {
  return executor.delete(portraits).where(eq(portraits.employeeId, employeeId)).returning();
}

export function deleteAllDocuments(
  executor: QueryExecutor,
  employeeId: string,
): Promise<DocumentRow[]> {
  return executor.delete(documents).where(eq(documents.ownerId, employeeId)).returning();
}
