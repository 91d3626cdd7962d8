import type { Booking, ListBookingsApiArg } from "../generated";
import { type EntityType, type ListOptions, useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

interface BookingFilters extends Pick<ListBookingsApiArg, "locationId"> {
  hasAssignee?: boolean;
}

const ENTITY_TYPES: EntityType[] = [
  "booking",
  "location",
  "facility",
  "vendor",
  "employee",
  "group",
];

/** Every booking that overlaps `date`, or without it, every booking that has not ended. */
export function useBookingList(
  params: BookingFilters & Pick<ListBookingsApiArg, "date">,
  options?: ListOptions,
): ListResult<Booking> {
  return useCompleteList({ url: "/bookings", params, entityTypes: ENTITY_TYPES }, options);
}

/** The bookings that have not ended, earliest first, one page at a time. */
export function useUpcomingBookingList(
  params: BookingFilters & Pick<ListBookingsApiArg, "limit">,
  options?: ListOptions,
): ListResult<Booking> {
  return usePagedList({ url: "/bookings", params, entityTypes: ENTITY_TYPES }, options);
}
