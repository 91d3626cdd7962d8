import type { QueryExecutor } from "../../db/client.js";
import type { Locale } from "../../db/schema/users.js";
import { ConflictError, InvalidFieldError } from "../../errors.js";
import { resolveLocalDateTime } from "../../utils/zonedTime.js";
import type { AdminActor } from "../auth/actor.js";
import { getEmployeeRow } from "../employees/queries.js";
import { getGroupRow } from "../groups/queries.js";
import { lockResource } from "./lockResource.js";
import { type BookingValues, findOverlappingBooking } from "./queries.js";
import type { Booking, NewBooking } from "./schemas.js";

/**
 * Locks the resource, checks every booking rule and returns the row to store. References that
 * `currentBooking` already holds stay valid, so a booking remains editable after a withdrawal.
 */
export async function validateBooking(
  transaction: QueryExecutor,
  actor: AdminActor,
  input: NewBooking,
  currentBooking?: Booking,
): Promise<BookingValues> {
  const { isBookable, timezone } = await lockResource(transaction, actor, input.resourceId);
  const values = buildBookingValues(input, timezone);
  const { resourceId, employeeId, groupId } = values;

  if (!isBookable && resourceId !== currentBooking?.resourceId) {
    throw new ConflictError(
      "resource_disabled",
      `Resource ${resourceId} or its location is disabled`,
    );
  }
  // Both lookups throw unless the assignee is submitted or linked to the facility.
  if (employeeId && employeeId !== currentBooking?.employeeId) {
    await getEmployeeRow(transaction, actor, employeeId);
  }
  if (groupId && groupId !== currentBooking?.groupId) {
    await getGroupRow(transaction, actor, groupId);
  }

  const overlappingBooking = await findOverlappingBooking(transaction, values, currentBooking?.id);
  if (overlappingBooking) throw createOverlapError(overlappingBooking, actor.locale);
  return values;
}

function buildBookingValues(input: NewBooking, timezone: string): BookingValues {
  const { resourceId, employeeId = null, groupId = null, startLocal, endLocal } = input;
  if (employeeId && groupId) {
    throw new InvalidFieldError("groupId", "must be null when employeeId is set");
  }

  const start = resolveLocalDateTime("startLocal", startLocal, timezone);
  const end = resolveLocalDateTime("endLocal", endLocal, timezone);
  if (end <= start) {
    throw new InvalidFieldError("endLocal", `must be later than startLocal ${startLocal}`);
  }
  return { resourceId, employeeId, groupId, start, end };
}

function createOverlapError(booking: Booking, locale: Locale): ConflictError {
  const { label, startLocal, endLocal } = booking;
  const timeRange = new Intl.DateTimeFormat(locale, {
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZone: booking.timezone,
  }).formatRange(booking.start, booking.end);

  return new ConflictError(
    "booking_overlap",
    `The booking overlaps another on ${label} from ${startLocal} to ${endLocal}`,
    { label, startLocal, endLocal, timeRange },
  );
}
