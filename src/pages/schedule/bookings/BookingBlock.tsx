import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Booking } from "../../../api/generated";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { toneColors } from "../../../theme/palettes";
import { useTheme } from "../../../theme/theme";
import { sizes } from "../../../theme/tokens";
import { formatBookingTime } from "../../../utils/formatBookingTime";
import { formatTime } from "../../../utils/instants";
import { joinDetails } from "../../../utils/text";
import { convertMinutesToPoints, MAX_FONT_SCALE, type MinuteRange } from "./timelineLayout";

const MARGIN = 2;
/** The block heights from which each further line of text fits. */
const MIN_HEIGHTS = { title: 26, times: 42, wrappedTitle: 58, assignee: 74 };

interface BookingBlockProps {
  booking: Booking;
  range: MinuteRange;
  hasEnded: boolean;
}

export function BookingBlock({ booking, range, hasEnded }: BookingBlockProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const title = booking.vendorName ?? t("schedule.bookings.held");
  const assigneeName = booking.employeeName ?? booking.groupName;
  const activeTone = booking.vendorId ? "accent" : "warning";
  const { foreground, background } = toneColors[hasEnded ? "neutral" : activeTone];
  const top = convertMinutesToPoints(range.start) + MARGIN;
  const height = Math.max(convertMinutesToPoints(range.end) - MARGIN - top, MIN_HEIGHTS.title);
  const verticalSlop = Math.max(sizes.touchTarget - height, 0) / 2;
  const textProps = { color: foreground, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Touchable
      aria-label={joinDetails(
        booking.label,
        title,
        assigneeName,
        formatBookingTime(booking, booking.timezone),
      )}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={() => navigation.navigate("BookingEditor", { bookingId: booking.id })}
      style={[styles.block, { top, height, backgroundColor: colors[background] }]}
    >
      <AppText
        {...textProps}
        variant="badge"
        numberOfLines={height >= MIN_HEIGHTS.wrappedTitle ? 2 : 1}
      >
        {title}
      </AppText>
      {height >= MIN_HEIGHTS.times && (
        <AppText {...textProps} variant="tab">
          {formatCompactTimes(booking)}
        </AppText>
      )}
      {height >= MIN_HEIGHTS.assignee && (
        <AppText {...textProps} variant="tab">
          {assigneeName}
        </AppText>
      )}
    </Touchable>
  );
}

/** 9:30 – 11. The hour axis beside the block shows AM and PM. */
function formatCompactTimes({ start, end, timezone }: Booking): string {
  return [start, end]
    .map((instant) => formatTime(instant, timezone).replace(/\s.*/, "").replace(":00", ""))
    .join(" – ");
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    left: MARGIN,
    right: MARGIN,
    gap: 1,
    paddingHorizontal: 7,
    paddingVertical: 5,
    borderRadius: 10,
    overflow: "hidden",
  },
});
