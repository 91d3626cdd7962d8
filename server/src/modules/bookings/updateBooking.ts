import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import { listChangedFields } from "../../utils/listChangedFields.js";
import type { AdminActor } from "../auth/actor.js";
import { getBooking, lockBooking, updateBookingRow } from "./queries.js";
import { recordBookingChange } from "./recordBookingChange.js";
import type { Booking, BookingChanges } from "./schemas.js";
import { validateBooking } from "./validateBooking.js";

export function updateBooking(
  context: RequestContext<AdminActor>,
  bookingId: string,
  changes: BookingChanges,
): Promise<Booking> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const previousBooking = await lockBooking(transaction, actor, bookingId);
    const changedFields = listChangedFields(previousBooking, changes);
    if (changedFields.length === 0) return previousBooking;

    const input = { ...previousBooking, ...changes };
    const values = await validateBooking(transaction, actor, input, previousBooking);
    await updateBookingRow(transaction, bookingId, values);

    const booking = await getBooking(transaction, actor, bookingId);
    await recordBookingChange(unitOfWork, actor, {
      action: "booking.update",
      booking,
      previousBooking,
      details: { changedFields },
    });
    return booking;
  });
}
