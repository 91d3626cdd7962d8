import { eq } from "drizzle-orm";
import type { QueryExecutor } from "../../../db/client.js";
import { employees, type GroupRow, groups } from "../../../db/schema/employees.js";
import { vendors } from "../../../db/schema/vendors.js";
import { getSingleRow } from "../../../db/getSingleRow.js";
import type { EmployeeIdentity } from "./planImport.js";

export interface Roster {
  vendorName: string;
  employees: EmployeeIdentity[];
  groups: GroupRow[];
}

/** Locks the vendor, so that concurrent imports of one file cannot both find its rows new. */
export async function lockRoster(transaction: QueryExecutor, vendorId: string): Promise<Roster> {
  const vendor = getSingleRow(
    await transaction.select().from(vendors).where(eq(vendors.id, vendorId)).for("no key update"),
  );
  return {
    vendorName: vendor.name,
    employees: await transaction
      .select({ fullName: employees.fullName, email: employees.email })
      .from(employees)
      .where(eq(employees.vendorId, vendorId)),
    groups: await transaction.select().from(groups).where(eq(groups.vendorId, vendorId)),
  };
}
