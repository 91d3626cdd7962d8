import { and, not, type SQL } from "drizzle-orm";
import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import type { VendorAdminActor } from "../auth/actor.js";
import { getGroupRow } from "../groups/queries.js";
import { assertVendorVisible } from "../vendors/vendorScope.js";
import { buildEmployeeFilter, buildSubmissionCondition } from "./conditions.js";
import { selectEmployeePage } from "./queries.js";
import type { Employee, EmployeeQuery, UnsubmittedQuery } from "./schemas.js";
import { serializeEmployee } from "./serializeEmployee.js";
import { getFacilityLink, selectSubmissions } from "./submissionQueries.js";

export async function listEmployees(
  { actor, database }: RequestContext,
  query: EmployeeQuery,
  extraCondition?: SQL,
): Promise<Page<Employee>> {
  if (query.vendorId) await assertVendorVisible(database, actor, query.vendorId);
  if (query.groupId) await getGroupRow(database, actor, query.groupId);

  const condition = and(buildEmployeeFilter(actor, query), extraCondition);
  const { items, nextCursor } = await selectEmployeePage(database, condition, query);
  const employeeIds = items.map(({ id }) => id);
  const submissions = await selectSubmissions(database, employeeIds);
  return {
    items: items.map((employee) => serializeEmployee(actor, employee, submissions)),
    nextCursor,
  };
}

/** The vendor's enabled employees that are not submitted to `facilityId`. */
export async function listUnsubmittedEmployees(
  context: RequestContext<VendorAdminActor>,
  { facilityId, ...query }: UnsubmittedQuery,
): Promise<Page<Employee>> {
  await getFacilityLink(context.database, context.actor, facilityId);
  const isUnsubmitted = not(buildSubmissionCondition({ facilityId }));
  return listEmployees(context, { ...query, isDisabled: false }, isUnsubmitted);
}
