import {
  and,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  ne,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import type { QueryExecutor } from "../../db/client.js";
import { getSingleRow } from "../../db/getSingleRow.js";
import {
  buildCursorCondition,
  buildOrderBy,
  buildPage,
  type Page,
  type PageOrder,
} from "../../db/pagination.js";
import { employees, groups } from "../../db/schema/employees.js";
import { facilities } from "../../db/schema/facilities.js";
import { locations, resources } from "../../db/schema/locations.js";
import { type BookingRow, bookings } from "../../db/schema/schedule.js";
import { vendors } from "../../db/schema/vendors.js";
import { NotFoundError } from "../../errors.js";
import { getLocalDateTime, type TimeRange } from "../../utils/zonedTime.js";
import type { Actor, AdminActor } from "../auth/actor.js";
import { buildBookingScope } from "./bookingScope.js";
import type { Booking, BookingQuery } from "./schemas.js";

export type BookingValues = Omit<BookingRow, "id">;

export const ASSIGNMENT_COLUMNS = {
  id: bookings.id,
  employeeId: bookings.employeeId,
  groupId: bookings.groupId,
  start: bookings.start,
  end: bookings.end,
  kind: resources.kind,
  label: resources.label,
  locationId: locations.id,
  locationName: locations.name,
  facilityId: locations.facilityId,
};

const BOOKING_ORDER: PageOrder = {
  sortColumn: bookings.start,
  idColumn: bookings.id,
  direction: "asc",
};

export function buildOverlapCondition({
  start,
  end,
}: Record<keyof TimeRange, Date | SQLWrapper>): SQL | undefined {
  return and(lt(bookings.start, end), gt(bookings.end, start));
}

export async function selectBookingPage(
  executor: QueryExecutor,
  actor: Actor,
  query: BookingQuery,
  currentTime: Date,
): Promise<Page<Booking>> {
  const condition = and(
    buildBookingScope(actor),
    query.date ? buildDateCondition(query.date) : gt(bookings.end, currentTime),
    query.locationId ? eq(locations.id, query.locationId) : undefined,
    buildAssigneeCondition(query.hasAssignee),
    buildCursorCondition(BOOKING_ORDER, query.cursor),
  );
  const rows = await selectBookings(executor, condition, query.limit + 1);
  return buildPage(rows, query, (row) => row.start);
}

export async function getBooking(
  executor: QueryExecutor,
  actor: Actor,
  bookingId: string,
): Promise<Booking> {
  const condition = and(eq(bookings.id, bookingId), buildBookingScope(actor));
  const [booking] = await selectBookings(executor, condition, 1);
  if (!booking) throw new NotFoundError("Booking", bookingId);
  return booking;
}

export async function lockBooking(
  transaction: QueryExecutor,
  actor: AdminActor,
  bookingId: string,
): Promise<Booking> {
  await transaction.select().from(bookings).where(eq(bookings.id, bookingId)).for("update");
  return getBooking(transaction, actor, bookingId);
}

export async function findOverlappingBooking(
  executor: QueryExecutor,
  values: BookingValues,
  excludedBookingId?: string,
): Promise<Booking | undefined> {
  const condition = and(
    eq(bookings.resourceId, values.resourceId),
    buildOverlapCondition(values),
    excludedBookingId ? ne(bookings.id, excludedBookingId) : undefined,
  );
  const [booking] = await selectBookings(executor, condition, 1);
  return booking;
}

export async function insertBooking(
  executor: QueryExecutor,
  values: BookingValues,
): Promise<BookingRow> {
  return getSingleRow(await executor.insert(bookings).values(values).returning());
}

export async function updateBookingRow(
  executor: QueryExecutor,
  bookingId: string,
  values: BookingValues,
): Promise<void> {
  await executor.update(bookings).set(values).where(eq(bookings.id, bookingId));
}

export async function deleteBookingRow(executor: QueryExecutor, bookingId: string): Promise<void> {
  await executor.delete(bookings).where(eq(bookings.id, bookingId));
}

/** Computed in SQL, because a vendor's bookings span facilities in different time zones. */
function buildDateCondition(date: string): SQL {
  const dayStart = sql`${date}::date::timestamp at time zone ${facilities.timezone}`;
  const dayEnd = sql`(${date}::date + 1)::timestamp at time zone ${facilities.timezone}`;
  // As an overlap of ranges, it uses the index of the constraint bookings_no_overlap.
  return sql`tstzrange(${bookings.start}, ${bookings.end}, '[)') && tstzrange(${dayStart}, ${dayEnd})`;
}

function buildAssigneeCondition(hasAssignee: boolean | undefined): SQL | undefined {
  if (hasAssignee === undefined) return undefined;
  return hasAssignee ? isNotNull(vendors.id) : isNull(vendors.id);
}

async function selectBookings(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
): Promise<Booking[]> {
  const rows = await executor
    .select({
      ...ASSIGNMENT_COLUMNS,
      resourceId: bookings.resourceId,
      facilityName: facilities.name,
      timezone: facilities.timezone,
      employeeName: employees.fullName,
      portraitId: employees.portraitId,
      groupName: groups.name,
      vendorId: vendors.id,
      vendorName: vendors.name,
    })
    .from(bookings)
    .innerJoin(resources, eq(resources.id, bookings.resourceId))
    .innerJoin(locations, eq(locations.id, resources.locationId))
    .innerJoin(facilities, eq(facilities.id, locations.facilityId))
    .leftJoin(employees, eq(employees.id, bookings.employeeId))
    .leftJoin(groups, eq(groups.id, bookings.groupId))
    .leftJoin(vendors, eq(vendors.id, sql`coalesce(${employees.vendorId}, ${groups.vendorId})`))
    .where(condition)
    .orderBy(...buildOrderBy(BOOKING_ORDER))
    .limit(limit);

  return rows.map((row) => ({
    ...row,
    startLocal: getLocalDateTime(row.start, row.timezone),
    endLocal: getLocalDateTime(row.end, row.timezone),
  }));
}
