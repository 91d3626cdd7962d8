import type { Page } from "../../db/pagination.js";
import type { RequestContext } from "../../dependencies.js";
import { assertLocationsVisible } from "../locations/assertLocationsVisible.js";
import { selectBookingPage } from "./queries.js";
import type { Booking, BookingQuery } from "./schemas.js";

export async function listBookings(
  { actor, clock, database }: RequestContext,
  query: BookingQuery,
): Promise<Page<Booking>> {
  if (query.locationId) await assertLocationsVisible(database, actor, [query.locationId]);
  return selectBookingPage(database, actor, query, clock.getCurrentTime());
}
