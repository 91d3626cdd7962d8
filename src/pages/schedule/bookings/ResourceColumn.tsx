import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import type { Booking, Resource } from "../../../api/generated";
import { useTheme } from "../../../theme/theme";
import { formatTime } from "../../../utils/instants";
import { BookingBlock } from "./BookingBlock";
import { getMinuteOffset, MINUTE_MS } from "./localDateTime";
import {
  convertMinutesToPoints,
  DAY_MINUTES,
  getBookedRange,
  listFreeSlots,
  type MinuteRange,
} from "./timelineLayout";

export interface TimelineDay {
  date: string;
  /** The present as a minute offset from the start of `date`. */
  currentMinute: number;
  /** The day's bookings of every resource. */
  bookings: Booking[];
  onSelectSlot: (slot: MinuteRange, resourceId: string) => void;
}

interface ResourceColumnProps extends TimelineDay {
  resource: Resource;
  width: number;
}

export function ResourceColumn({
  resource,
  width,
  date,
  currentMinute,
  bookings,
  onSelectSlot,
}: ResourceColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ownBookings = bookings.filter(({ resourceId }) => resourceId === resource.id);
  const bookedRanges = ownBookings.map((booking) => getBookedRange(booking, date));
  const freeSlots = resource.active ? listFreeSlots(bookedRanges) : [];

  return (
    <View style={[styles.column, { width }]}>
      {freeSlots.map((slot) => (
        // A free slot is transparent, so a press fills it instead of scaling it as Touchable does.
        <Pressable
          key={slot.start}
          role="button"
          aria-label={t("schedule.bookings.bookSlot", {
            label: resource.label,
            time: formatTime(slot.start * MINUTE_MS, "UTC"),
          })}
          onPress={() => onSelectSlot(slot, resource.id)}
          style={({ pressed }) => [
            styles.slot,
            {
              top: convertMinutesToPoints(slot.start),
              height: convertMinutesToPoints(slot.end - slot.start),
            },
            pressed && { backgroundColor: colors.input },
          ]}
        />
      ))}
      {ownBookings.map((booking) => (
        <BookingBlock
          key={booking.id}
          booking={booking}
          range={getBookedRange(booking, date)}
          hasEnded={getMinuteOffset(date, booking.endLocal) <= currentMinute}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { height: convertMinutesToPoints(DAY_MINUTES) },
  slot: { position: "absolute", left: 0, right: 0, borderRadius: 10 },
});
