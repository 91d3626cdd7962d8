import { and, eq, gt, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { definePreparedQuery } from "../../db/definePreparedQuery.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations, resources } from "../../db/schema/locations.js";
import { bookings } from "../../db/schema/schedule.js";
import { ASSIGNMENT_COLUMNS, buildOverlapCondition } from "./queries.js";
import type { Assignment, Booking } from "./schemas.js";

interface AssignmentSubject {
  employeeId: string;
  groupId: string | null;
  facilityId: string;
}

/** For each of `subjects`, in order: the employee's and the group's current bookings at the facility. */
export async function listAssignments(
  executor: QueryExecutor,
  subjects: AssignmentSubject[],
  currentTime: Date,
): Promise<Assignment[][]> {
  if (subjects.length === 0) return [];

  const currentBookings = await selectCurrentBookings(executor, {
    employeeIds: subjects.map(({ employeeId }) => employeeId),
    groupIds: subjects.map(({ groupId }) => groupId),
    currentTime,
  });
  return subjects.map((subject) =>
    currentBookings.filter((booking) => isAssigned(booking, subject)),
  );
}

/** True for a booking that overlaps the local day of `instant` or the 12 hours after `instant`. */
export function buildCurrentBookingCondition(
  instant: SQLWrapper,
  timezone: SQLWrapper | string,
): SQL | undefined {
  const localMidnight = sql`date_trunc('day', ${instant} at time zone ${timezone})`;
  const dayEnd = sql`(${localMidnight} + interval '1 day') at time zone ${timezone}`;
  return buildOverlapCondition({
    start: sql`${localMidnight} at time zone ${timezone}`,
    end: sql`greatest(${dayEnd}, ${instant} + interval '12 hours')`,
  });
}

const selectCurrentBookings = definePreparedQuery("select_current_bookings", (executor) => {
  const currentTime = buildOpaqueParameter("currentTime", "timestamptz");
  return executor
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
        // The indexes need a bound that is independent of the time zone. No day is longer than this.
        gt(bookings.end, sql`${currentTime} - interval '26 hours'`),
        buildCurrentBookingCondition(currentTime, facilities.timezone),
      ),
    )
    .orderBy(bookings.start, resources.kind, resources.label);
});

/** A subquery hides the value from the planner, which would otherwise plan each execution again. */
function buildOpaqueParameter(placeholderName: string, typeName: string): SQL {
  const type = sql.raw(typeName);
  return sql`(select ${sql.placeholder(placeholderName)}::${type})::${type}`;
}

function isAssigned(
  booking: Pick<Booking, "facilityId" | "employeeId" | "groupId">,
  subject: AssignmentSubject,
): boolean {
  if (booking.facilityId !== subject.facilityId) return false;
  return booking.groupId === null
    ? booking.employeeId === subject.employeeId
    : booking.groupId === subject.groupId;
}
