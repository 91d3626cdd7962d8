import { and, eq, or, sql } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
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
  timezone: string;
}

type Candidate = Assignment & Pick<Booking, "facilityId" | "employeeId" | "groupId">;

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

  const timezones = new Set(subjects.map(({ timezone }) => timezone));
  const currentBookingsByTimezone = new Map(
    [...timezones].map((timezone) => [timezone, filterCurrent(candidates, currentTime, timezone)]),
  );
  return subjects.map((subject) => {
    const currentBookings = currentBookingsByTimezone.get(subject.timezone) ?? [];
    return currentBookings.filter((candidate) => isAssigned(candidate, subject));
  });
}

const selectAssignedBookings = definePreparedQuery("select_assigned_bookings", (executor) =>
  executor
    .select(ASSIGNMENT_COLUMNS)
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .innerJoin(locations, eq(locations.id, resources.locationId))
    .where(
      and(
        or(
          sql`${bookings.employeeId} = any(${sql.placeholder("employeeIds")})`,
          sql`${bookings.groupId} = any(${sql.placeholder("groupIds")})`,
        ),
        buildOverlapCondition({ start: sql.placeholder("start"), end: sql.placeholder("end") }),
      ),
    )
    .orderBy(bookings.start, resources.kind, resources.label),
);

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
  if (candidates.length === 0) return [];
  const today = getDayRange(getLocalDate(currentTime, timezone), timezone);
  const lookaheadEnd = addMilliseconds(currentTime, LOOKAHEAD_MS);
  return candidates.filter(
    ({ start, end }) => end > today.start && (start < today.end || start < lookaheadEnd),
  );
}
