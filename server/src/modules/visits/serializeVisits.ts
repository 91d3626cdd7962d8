import { getSingleRow } from "../../db/getSingleRow.js";
import type { AccessFailure } from "../../db/schema/visits.js";
import type { RequestContext } from "../../dependencies.js";
import { isFacilityActor } from "../auth/actor.js";
import { listAssignments } from "../bookings/listAssignments.js";
import type { NamedVisitRow } from "./queries.js";
import type { Visit } from "./schemas.js";
import { getLatestFlag, isOpen, isOverdue } from "./visitStates.js";

/** The failures that follow from the facility's own decisions, and so disclose nothing to it. */
export const APPROVAL_FAILURE_CODES: AccessFailure["code"][] = [
  "vendor_not_approved",
  "vendor_suspended",
  "vendor_locked",
  "employee_not_approved",
];

export async function serializeVisit(context: RequestContext, row: NamedVisitRow): Promise<Visit> {
  return getSingleRow(await serializeVisits(context, [row]));
}

/** Makes one query, for the assignments of the open visits. */
export async function serializeVisits(
  { actor, clock, database }: RequestContext,
  rows: NamedVisitRow[],
): Promise<Visit[]> {
  const currentTime = clock.getCurrentTime();
  const openRows = rows.filter(isOpen);
  const assignments = await listAssignments(database, openRows, currentTime);

  return rows.map((row) => {
    const visit: Visit = {
      assignments: assignments[openRows.indexOf(row)] ?? [],
      flag: getLatestFlag(row),
      isOverdue: isOverdue(row, currentTime),
      noPassReason: getStoredNoPassReason(row, currentTime),
      // V8 takes ten times as long when properties follow the spread of a row this wide.
      ...row,
    };
    return isFacilityActor(actor) && !row.isEmployeeKnown ? redactUnknownEmployee(visit) : visit;
  });
}

function getStoredNoPassReason(row: NamedVisitRow, currentTime: Date): Visit["noPassReason"] {
  if (isOverdue(row, currentTime)) return "overdue";
  return isOpen(row) && row.flags.length > 0 ? "check_failed" : null;
}

/** A facility learns only the name, vendor and portrait of someone not submitted to it. */
function redactUnknownEmployee(visit: Visit): Visit {
  return {
    ...visit,
    failures: visit.failures.filter(({ code }) => APPROVAL_FAILURE_CODES.includes(code)),
    credentials: [],
    matchedHours: null,
  };
}
