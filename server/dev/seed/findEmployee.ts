import type { EmployeeRow } from "../../src/db/schema/employees.js";

export function findEmployee(employees: EmployeeRow[], fullName: string): EmployeeRow {
  const employee = employees.find((candidate) => candidate.fullName === fullName);
  if (!employee) throw new Error(`SAMPLE_VENDORS has no employee with fullName ${fullName}`);
  return employee;
}
