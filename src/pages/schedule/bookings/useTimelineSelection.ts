import { useState } from "react";
import { useCreateBookingMutation } from "../../../api/generated";
import { splitLocalDateTime } from "./localDateTime";

/** The editor passes these options too, which shares the booking that it creates. */
export const CREATE_BOOKING_OPTIONS = { fixedCacheKey: "createBooking" };

interface TimelineSelection {
  date: string;
  locationId?: string;
  /** The start of a new booking, to which the timeline scrolls. */
  startLocal?: string;
}

/** What the timeline shows. It moves to a booking that the editor creates. */
export function useTimelineSelection(
  today: string,
): [TimelineSelection, (selection: TimelineSelection) => void] {
  const [selection, setSelection] = useState<TimelineSelection>({ date: today });
  const [, { data: createdBooking }] = useCreateBookingMutation(CREATE_BOOKING_OPTIONS);
  const [handledBookingId, setHandledBookingId] = useState(createdBooking?.id);

  if (createdBooking && createdBooking.id !== handledBookingId) {
    const { id, locationId, startLocal } = createdBooking;
    setHandledBookingId(id);
    setSelection({ date: splitLocalDateTime(startLocal).date, locationId, startLocal });
  }
  return [selection, setSelection];
}
