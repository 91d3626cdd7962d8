import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../../db/client.js";
import { employees, type GroupRow, groups } from "../../../db/schema/employees.js";
import type { EmployeeIdentity } from "./planImport.js";

interface ExistingRecords {
  employees: EmployeeIdentity[];
  groups: GroupRow[];
}

export async function selectExistingRecords(
  executor: QueryExecutor,
  vendorId: string,
): Promise<ExistingRecords> {
  return {
    employees: await executor
      .select({ fullName: employees.fullName, email: employees.email })
      .from(employees)
      .where(eq(employees.vendorId, vendorId)),
    groups: await executor.select().from(groups).where(eq(groups.vendorId, vendorId)),
  };
}
