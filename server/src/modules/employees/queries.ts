import { and, eq, getTableColumns, inArray, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import { isConstraintViolation } from "../../db/isConstraintViolation.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { type EmployeeRow, employees, groups, portraits } from "../../db/schema/employees.js";
import { vendors } from "../../db/schema/vendors.js";
import { ConflictError, NotFoundError } from "../../errors.js";
import type { PageQuery } from "../../schemas.js";
import type { Actor } from "../auth/actor.js";
import { buildEmployeeScope } from "./conditions.js";

export interface EmployeeDetailRow extends EmployeeRow {
  vendorName: string;
  groupName: string | null;
  portraitCreatedAt: Date | null;
}

const EMPLOYEE_ORDER: PageOrder = {
  sortColumn: employees.fullName,
  idColumn: employees.id,
  direction: "asc",
};

export async function selectEmployeePage(
  executor: QueryExecutor,
  condition: SQL | undefined,
  query: PageQuery,
): Promise<Page<EmployeeDetailRow>> {
  // Selecting only IDs lets a search read the name index without the table.
  const pageIds = executor
    .select({ id: employees.id })
    .from(employees)
    .where(and(condition, buildCursorCondition(EMPLOYEE_ORDER, query.cursor)))
    .orderBy(...buildOrderBy(EMPLOYEE_ORDER))
    .limit(query.limit + 1);
  const rows = await executor
    .select({
      ...getTableColumns(employees),
      vendorName: vendors.name,
      groupName: groups.name,
      portraitCreatedAt: portraits.createdAt,
    })
    .from(employees)
    .innerJoin(vendors, eq(vendors.id, employees.vendorId))
    .leftJoin(groups, eq(groups.id, employees.groupId))
    .leftJoin(portraits, eq(portraits.id, employees.portraitId))
    .where(inArray(employees.id, pageIds))
    .orderBy(...buildOrderBy(EMPLOYEE_ORDER));
  return buildPage(rows, query, (row) => row.fullName);
}

export async function getEmployeeRow(
  executor: QueryExecutor,
  actor: Actor,
  employeeId: string,
): Promise<EmployeeDetailRow> {
  const condition = and(eq(employees.id, employeeId), buildEmployeeScope(actor));
  const [employee] = (await selectEmployeePage(executor, condition, { limit: 1 })).items;
  if (!employee) throw new NotFoundError("Employee", employeeId);
  return employee;
}

/** Locks in ID order, so that concurrent calls with overlapping `employeeIds` cannot deadlock. */
export async function lockEmployees(
  transaction: QueryExecutor,
  actor: Actor,
  employeeIds: string[],
): Promise<EmployeeRow[]> {
  const rows = await transaction
    .select()
    .from(employees)
    .where(and(inArray(employees.id, employeeIds), buildEmployeeScope(actor)))
    .orderBy(employees.id)
    .for("no key update");

  const foundIds = new Set(rows.map(({ id }) => id));
  const missingId = employeeIds.find((id) => !foundIds.has(id));
  if (missingId) throw new NotFoundError("Employee", missingId);
  return rows;
}

const lockOwnEmployee = definePreparedQuery("lock_own_employee", (executor) =>
  executor
    .select()
    .from(employees)
    .where(eq(employees.id, sql.placeholder("employeeId")))
    .for("no key update"),
);

export async function lockEmployee(
  transaction: QueryExecutor,
  actor: Actor,
  employeeId: string,
): Promise<EmployeeRow> {
  if (actor.role === "employee" && actor.employeeId === employeeId) {
    const employee = getSingleRow(await lockOwnEmployee(transaction, { employeeId }));
    // The account may have been deleted or unlinked since the request was authenticated.
    if (employee.userId !== actor.userId) throw new NotFoundError("Employee", employeeId);
    return employee;
  }
  return getSingleRow(await lockEmployees(transaction, actor, [employeeId]));
}

export function insertEmployees(
  executor: QueryExecutor,
  values: (typeof employees.$inferInsert)[],
): Promise<EmployeeRow[]> {
  return executor.insert(employees).values(values).returning().catch(convertEmailViolation);
}

export async function updateEmployeeRow(
  executor: QueryExecutor,
  employeeId: string,
  changes: Partial<EmployeeRow>,
): Promise<EmployeeRow> {
  const rows = await executor
    .update(employees)
    .set(changes)
    .where(eq(employees.id, employeeId))
    .returning()
    .catch(convertEmailViolation);
  return getSingleRow(rows);
}

function convertEmailViolation(error: unknown): never {
  if (!isConstraintViolation(error, "employees_vendor_email_unique")) throw error;
  throw new ConflictError(
    "employee_email_taken",
    "email belongs to another employee of the vendor",
  );
}
