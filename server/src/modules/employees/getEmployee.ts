import type { RequestContext } from "../../dependencies.js";
import { getEmployeeRow } from "./queries.js";
import type { Employee } from "./schemas.js";
import { serializeEmployee } from "./serializeEmployee.js";
import { selectSubmissions } from "./submissionQueries.js";

export async function getEmployee(
  { actor, database }: RequestContext,
  employeeId: string,
): Promise<Employee> {
  const employee = await getEmployeeRow(database, actor, employeeId);
  return serializeEmployee(actor, employee, await selectSubmissions(database, [employeeId]));
}
