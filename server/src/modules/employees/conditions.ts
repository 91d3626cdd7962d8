import { and, eq, isNotNull, isNull, like, not, type SQL, sql } from "drizzle-orm";
import { foldCaseAndAccents } from "../../db/foldCaseAndAccents.js";
import { facilityEmployees, type FacilityEmployeeStatus } from "../../db/schema/approvals.js";
import { employees } from "../../db/schema/employees.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";
import type { EmployeeQuery, EmployeeStatus } from "./schemas.js";

/** A vendor sees an employee under the first of these that any facility has assigned. */
export const STATUSES_BY_URGENCY: FacilityEmployeeStatus[] = ["rejected", "pending", "approved"];

interface SubmissionFilter {
  facilityId?: string;
  status?: FacilityEmployeeStatus;
}

/** True for an employee with a matching submission. */
export function buildSubmissionCondition({ facilityId, status }: SubmissionFilter): SQL {
  const condition = and(
    eq(facilityEmployees.employeeId, employees.id),
    facilityId ? eq(facilityEmployees.facilityId, facilityId) : undefined,
    status && eq(facilityEmployees.status, status),
  );
  return sql`exists (select from ${facilityEmployees} where ${condition})`;
}

/** The employees that `actor` may see. */
export function buildEmployeeScope(actor: Actor): SQL {
  if (isFacilityActor(actor)) return buildSubmissionCondition({ facilityId: actor.facilityId });
  return actor.role === "employee"
    ? eq(employees.id, actor.employeeId)
    : eq(employees.vendorId, actor.vendorId);
}

export function buildEmployeeFilter(actor: Actor, query: EmployeeQuery): SQL | undefined {
  const { search, vendorId, groupId, status, isDisabled } = query;
  return and(
    buildEmployeeScope(actor),
    search ? buildNameSearchCondition(search) : undefined,
    vendorId ? eq(employees.vendorId, vendorId) : undefined,
    groupId ? eq(employees.groupId, groupId) : undefined,
    status && buildStatusCondition(actor, status),
    isDisabled === undefined ? undefined : buildDisabledCondition(isDisabled),
  );
}

/** Every word of `search` must occur in the name, in any order. */
export function buildNameSearchCondition(search: string): SQL | undefined {
  const patterns = search.split(/\s+/).map((word) => `%${word.replaceAll(/[\\%_]/g, "\\$&")}%`);
  return and(...patterns.map((pattern) => like(employees.searchName, foldCaseAndAccents(pattern))));
}

function buildDisabledCondition(isDisabled: boolean): SQL {
  return isDisabled ? isNotNull(employees.disabledAt) : isNull(employees.disabledAt);
}

function buildStatusCondition(actor: Actor, status: EmployeeStatus): SQL | undefined {
  if (status === "disabled") return buildDisabledCondition(true);

  const isEnabled = buildDisabledCondition(false);
  const facilityId = isFacilityActor(actor) ? actor.facilityId : undefined;
  if (status === "invited") return and(isEnabled, not(buildSubmissionCondition({ facilityId })));

  const moreUrgentStatuses = STATUSES_BY_URGENCY.slice(0, STATUSES_BY_URGENCY.indexOf(status));
  return and(
    isEnabled,
    buildSubmissionCondition({ facilityId, status }),
    ...moreUrgentStatuses.map((otherStatus) =>
      not(buildSubmissionCondition({ facilityId, status: otherStatus })),
    ),
  );
}
