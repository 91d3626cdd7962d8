import { and, eq, or, type SQL } from "drizzle-orm";
import { employees, groups } from "../../db/schema/employees.js";
import { locations } from "../../db/schema/locations.js";
import { bookings } from "../../db/schema/schedule.js";
import {
  buildEmployeeFacilityCondition,
  buildEmployeeGroupCondition,
} from "../accessWindows/employeeConditions.js";
import { type Actor, isFacilityActor } from "../auth/actor.js";
import { buildLocationScope } from "../locations/queries.js";

/** The bookings that `actor` may see. The query must join `locations`, `employees` and `groups`. */
export function buildBookingScope(actor: Actor): SQL | undefined {
  if (isFacilityActor(actor)) return buildLocationScope(actor);
  if (actor.role === "vendor_admin") {
    return or(eq(employees.vendorId, actor.vendorId), eq(groups.vendorId, actor.vendorId));
  }
  return and(
    buildEmployeeFacilityCondition(actor, locations.facilityId),
    or(
      eq(bookings.employeeId, actor.employeeId),
      buildEmployeeGroupCondition(actor, bookings.groupId),
    ),
  );
}
