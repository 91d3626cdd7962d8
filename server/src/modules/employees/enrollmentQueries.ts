import { and, eq } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { type EmployeeRow, employees } from "../../db/schema/employees.js";

export async function hasEmployee(
  executor: QueryExecutor,
  vendorId: string,
  employeeId: string,
): Promise<boolean> {
  const condition = and(eq(employees.id, employeeId), eq(employees.vendorId, vendorId));
  return (await executor.$count(employees, condition)) > 0;
}

export async function lockEmployeeByEmail(
  executor: QueryExecutor,
  vendorId: string,
  email: string,
): Promise<EmployeeRow | undefined> {
  const [employee] = await executor
    .select()
    .from(employees)
    .where(and(eq(employees.vendorId, vendorId), eq(employees.email, email)))
    .for("no key update");
  return employee;
}

/** A record that already has `values.email` is locked and returned unchanged. */
export async function findOrInsertEmployee(
  executor: QueryExecutor,
  values: typeof employees.$inferInsert,
): Promise<EmployeeRow> {
  const rows = await executor
    .insert(employees)
    .values(values)
    .onConflictDoUpdate({
      target: [employees.vendorId, employees.email],
      set: { email: values.email },
    })
    .returning();
  return getSingleRow(rows);
}
