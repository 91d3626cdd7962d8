import type { Actor } from "../auth/actor.js";
import { STATUSES_BY_URGENCY } from "./conditions.js";
import type { EmployeeDetailRow } from "./queries.js";
import type { Employee, EmployeeStatus } from "./schemas.js";
import type { Submission } from "./submissionQueries.js";

/** `allSubmissions` may include those of other employees and of facilities hidden from `actor`. */
export function serializeEmployee(
  actor: Actor,
  employee: EmployeeDetailRow,
  allSubmissions: Submission[],
): Employee {
  const { id, fullName, vendorId, vendorName, groupId, groupName, portraitId } = employee;
  const identity = { id, fullName, vendorId, vendorName, groupId, groupName, portraitId };
  if (actor.role === "security") return identity;

  const submissions = allSubmissions.filter(({ employeeId }) => employeeId === id);
  if (actor.role === "admin") {
    const ownSubmissions = submissions.filter(({ facilityId }) => facilityId === actor.facilityId);
    const reason = ownSubmissions[0]?.reason ?? null;
    return { ...identity, status: getStatus(employee, ownSubmissions), reason };
  }

  return {
    ...identity,
    status: getStatus(employee, submissions),
    email: employee.email,
    portraitCreatedAt: employee.portraitCreatedAt,
    hasAccount: employee.userId !== null,
    facilities: submissions.map((submission) => ({
      facilityId: submission.facilityId,
      name: submission.facilityName,
      status: getStatus(employee, [submission]),
      reason: submission.status === "rejected" ? submission.reason : null,
    })),
  };
}

function getStatus(employee: EmployeeDetailRow, submissions: Submission[]): EmployeeStatus {
  if (employee.disabledAt) return "disabled";
  const statuses = submissions.map(({ status }) => status);
  return STATUSES_BY_URGENCY.find((status) => statuses.includes(status)) ?? "invited";
}
