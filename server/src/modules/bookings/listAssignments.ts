import { and, eq, or, type SQL, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations, resources } from "../../db/schema/locations.js";
import { bookings } from "../../db/schema/schedule.js";
import { addMilliseconds, HOUR_MS } from "../../utils/durations.js";
import { getDayRange, getLocalDate } from "../../utils/zonedTime.js";
import { ASSIGNMENT_COLUMNS, buildOverlapCondition } from "./queries.js";
import type { Assignment, Booking } from "./schemas.js";

const LOOKAHEAD_MS = 12 * HOUR_MS;
/** The length of a calendar day that includes the largest daylight-saving change. */
const MAX_DAY_LENGTH_MS = 26 * HOUR_MS;

interface AssignmentSubject {
  employeeId: string;
  groupId: string | null;
  facilityId: string;
}

type Candidate = Assignment & Pick<Booking, "facilityId" | "timezone" | "employeeId" | "groupId">;

/**
 * For each of `subjects`, in order: the employee's and the group's bookings at the facility that
 * overlap its current day or the next 12 hours.
 */
export async function listAssignments(
  executor: QueryExecutor,
  subjects: AssignmentSubject[],
  currentTime: Date,
): Promise<Assignment[][]> {
  if (subjects.length === 0) return [];
  const candidates = await selectCandidates(executor, subjects, currentTime);

  const timezones = new Set(candidates.map(({ timezone }) => timezone));
  const currentBookings = [...timezones].flatMap((timezone) =>
    filterCurrent(candidates, currentTime, timezone),
  );
  return subjects.map((subject) =>
    currentBookings.filter((booking) => isAssigned(booking, subject)),
  );
}

const selectAssignedBookings = definePreparedQuery("select_assigned_bookings", (executor) =>
  executor
    .select(ASSIGNMENT_COLUMNS)
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .innerJoin(locations, eq(locations.id, resources.locationId))
    .innerJoin(facilities, eq(facilities.id, locations.facilityId))
    .where(
      and(
        or(
          sql`${bookings.employeeId} = any(${buildOpaqueParameter("employeeIds", "uuid[]")})`,
          sql`${bookings.groupId} = any(${buildOpaqueParameter("groupIds", "uuid[]")})`,
        ),
        buildOverlapCondition({
          start: buildOpaqueParameter("start", "timestamptz"),
          end: buildOpaqueParameter("end", "timestamptz"),
        }),
      ),
    )
    .orderBy(bookings.start, resources.kind, resources.label),
);

/** A subquery hides the value from the planner, which would otherwise plan each execution again. */
function buildOpaqueParameter(placeholderName: string, typeName: string): SQL {
  const type = sql.raw(typeName);
  return sql`(select ${sql.placeholder(placeholderName)}::${type})::${type}`;
}

function selectCandidates(
  executor: QueryExecutor,
  subjects: AssignmentSubject[],
  currentTime: Date,
): Promise<Candidate[]> {
  const employeeIds = new Set(subjects.map(({ employeeId }) => employeeId));
  const groupIds = new Set(subjects.flatMap(({ groupId }) => groupId ?? []));

  return selectAssignedBookings(executor, {
    employeeIds: [...employeeIds],
    groupIds: [...groupIds],
    start: addMilliseconds(currentTime, -MAX_DAY_LENGTH_MS),
    end: addMilliseconds(currentTime, MAX_DAY_LENGTH_MS),
  });
}

function isAssigned(candidate: Candidate, subject: AssignmentSubject): boolean {
  if (candidate.facilityId !== subject.facilityId) return false;
  return candidate.groupId === null
    ? candidate.employeeId === subject.employeeId
    : candidate.groupId === subject.groupId;
}

function filterCurrent(candidates: Candidate[], currentTime: Date, timezone: string): Candidate[] {
  const today = getDayRange(getLocalDate(currentTime, timezone), timezone);
  const lookaheadEnd = addMilliseconds(currentTime, LOOKAHEAD_MS);
  return candidates
    .filter((candidate) => candidate.timezone === timezone)
    .filter(({ start, end }) => end > today.start && (start < today.end || start < lookaheadEnd));
}
