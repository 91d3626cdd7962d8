import { and, eq, or, type SQL, sql } from "drizzle-orm";
import { employees, groups } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { bookings } from "../../db/schema/schedule.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";
import {
  buildEmployeeFacilityCondition,
  buildEmployeeGroupCondition,
} from "../employees/scheduleConditions.js";
import { buildLocationScope } from "../locations/queries.js";

/** The bookings that `actor` may see. The query must join `locations`. */
export function buildBookingScope(actor: Actor): SQL | undefined {
  if (isFacilityActor(actor)) return buildLocationScope(actor);
  if (actor.role === "vendor_admin") {
    return or(
      sql`${bookings.employeeId} = any(${buildIdArray(employees, actor.vendorId)})`,
      sql`${bookings.groupId} = any(${buildIdArray(groups, actor.vendorId)})`,
    );
  }
  return and(
    buildEmployeeFacilityCondition(actor, locations.facilityId),
    or(
      eq(bookings.employeeId, actor.employeeId),
      buildEmployeeGroupCondition(actor, bookings.groupId),
    ),
  );
}

/** Under an `or`, PostgreSQL uses an index for `= any(array)` but not for a join or `in (select …)`. */
function buildIdArray(table: typeof employees | typeof groups, vendorId: string): SQL {
  return sql`array(select ${table.id} from ${table} where ${table.vendorId} = ${vendorId})`;
}
