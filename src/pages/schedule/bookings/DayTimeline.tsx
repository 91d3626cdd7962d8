import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import type { Resource } from "../../../api/generated";
import { Badge } from "../../../components/Badge";
import { Card } from "../../../components/Card";
import { spacing } from "../../../theme/tokens";
import { AXIS_WIDTH, CurrentTimeLine, HourGrid } from "./HourGrid";
import { ResourceColumn, type TimelineDay } from "./ResourceColumn";
import { ResourceHeader } from "./ResourceHeader";
import {
  convertMinutesToPoints,
  getBookedRange,
  getInitialMinute,
  isWithinDay,
  roundDownToHour,
} from "./timelineLayout";

const MIN_COLUMN_WIDTH = 80;
/** When the columns do not fit, this part of the next one is visible to show that they scroll. */
const VISIBLE_COLUMN_FRACTION = 0.6;

interface DayTimelineProps extends TimelineDay {
  resources: Resource[];
  /** Opens the timeline at this minute's hour, instead of the default. */
  focusedMinute?: number;
}

/** One column for each resource. It scrolls through the hours, and sideways through the resources. */
export function DayTimeline({ resources, focusedMinute, ...day }: DayTimelineProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const columnWidth = getColumnWidth(visibleWidth, resources.length);

  function scrollToInitialMinute(): void {
    const bookedRanges = day.bookings.map((booking) => getBookedRange(booking, day.date));
    const minute = focusedMinute ?? getInitialMinute(bookedRanges, day.currentMinute);
    const y = convertMinutesToPoints(roundDownToHour(minute));
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Card style={styles.card}>
      {/* Absolute, so that the card fills the screen instead of growing to the height of a day. */}
      <View style={StyleSheet.absoluteFill}>
        <ResourceHeader resources={resources} columnWidth={columnWidth} scrollX={scrollX} />
        <ScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          onContentSizeChange={scrollToInitialMinute}
        >
          <View style={styles.day}>
            <HourGrid />
            {isWithinDay(day.currentMinute) && <CurrentTimeLine minute={day.currentMinute} />}
            <Animated.FlatList
              horizontal
              data={resources}
              initialNumToRender={4}
              windowSize={3}
              renderItem={({ item }) => (
                <ResourceColumn {...day} resource={item} width={columnWidth} />
              )}
              showsHorizontalScrollIndicator={false}
              onScroll={handleScroll}
              onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
              style={styles.columns}
            />
          </View>
        </ScrollView>
      </View>
      {day.bookings.length === 0 && (
        <View style={styles.hint}>
          <Badge label={t("schedule.bookings.emptyDayHint")} />
        </View>
      )}
    </Card>
  );
}

function getColumnWidth(visibleWidth: number, columnCount: number): number {
  const fittingCount = Math.floor(visibleWidth / MIN_COLUMN_WIDTH);
  if (fittingCount === 0) return MIN_COLUMN_WIDTH;
  const visibleCount =
    columnCount <= fittingCount ? columnCount : fittingCount - 1 + VISIBLE_COLUMN_FRACTION;
  return visibleWidth / visibleCount;
}

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 300, overflow: "hidden" },
  hint: { marginTop: "auto", alignItems: "center", pointerEvents: "none" },
  day: { margin: spacing.medium },
  columns: { marginLeft: AXIS_WIDTH },
});
