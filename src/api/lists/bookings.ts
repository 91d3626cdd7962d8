import type { Booking, ListBookingsApiArg } from "../generated";
import { type EntityType, type ListOptions, useCompleteList, usePagedList } from "../listQueries";
import type { ListResult } from "../QueryResult";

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
  params: Omit<ListBookingsApiArg, "cursor" | "limit">,
  options?: ListOptions,
): ListResult<Booking> {
  return useCompleteList({ url: "/bookings", params, entityTypes: ENTITY_TYPES }, options);
}

/** The bookings that have not ended, earliest first, one page at a time. */
export function useUpcomingBookingList(
  params: Omit<ListBookingsApiArg, "cursor" | "date">,
  options?: ListOptions,
): ListResult<Booking> {
  return usePagedList({ url: "/bookings", params, entityTypes: ENTITY_TYPES }, options);
}
