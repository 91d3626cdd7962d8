import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { deleteBookingRow, lockBooking } from "./queries.js";
import { recordBookingChange } from "./recordBookingChange.js";

export function deleteBooking(
  context: RequestContext<AdminActor>,
  bookingId: string,
): Promise<void> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const booking = await lockBooking(unitOfWork.transaction, actor, bookingId);
    await deleteBookingRow(unitOfWork.transaction, bookingId);
    await recordBookingChange(unitOfWork, actor, { action: "booking.delete", booking });
  });
}
