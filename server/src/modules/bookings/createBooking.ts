import { runInTransaction } from "../../db/unitOfWork.js";
import type { RequestContext } from "../../dependencies.js";
import type { AdminActor } from "../auth/actor.js";
import { getBooking, insertBooking } from "./queries.js";
import { recordBookingChange } from "./recordBookingChange.js";
import type { Booking, NewBooking } from "./schemas.js";
import { validateBooking } from "./validateBooking.js";

export function createBooking(
  context: RequestContext<AdminActor>,
  input: NewBooking,
): Promise<Booking> {
  const { actor } = context;

  return runInTransaction(context, async (unitOfWork) => {
    const { transaction } = unitOfWork;
    const values = await validateBooking(transaction, actor, input);
    const { id } = await insertBooking(transaction, values);
    const booking = await getBooking(transaction, actor, id);
    await recordBookingChange(unitOfWork, actor, { action: "booking.create", booking });
    return booking;
  });
}
