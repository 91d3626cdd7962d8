import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/theme";
import { formatHour } from "../../../utils/formatHour";
import { MINUTE_MS } from "./localDateTime";
import { convertMinutesToPoints, HOUR_STARTS } from "./timelineLayout";

export const AXIS_WIDTH = 48;
const LINE_BOX_HEIGHT = 20;

/** The hour labels and their lines, behind the columns. */
export function HourGrid(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOUR_STARTS.map((minute) => (
        <View key={minute} style={[styles.lineBox, { top: convertMinutesToPoints(minute) }]}>
          <AppText
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={1.1}
            style={styles.label}
          >
            {formatHour(minute * MINUTE_MS, "UTC")}
          </AppText>
          <View style={[styles.hourLine, { backgroundColor: colors.border }]} />
        </View>
      ))}
    </View>
  );
}

export function CurrentTimeLine({ minute }: { minute: number }): ReactElement {
  const fillStyle = { backgroundColor: useTheme().colors.accent };
  return (
    <View
      testID="current-time-line"
      style={[styles.lineBox, styles.currentTime, { top: convertMinutesToPoints(minute) }]}
    >
      <View style={[styles.currentTimeDot, fillStyle]} />
      <View style={[styles.currentTimeLine, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lineBox: {
    position: "absolute",
    left: 0,
    right: 0,
    height: LINE_BOX_HEIGHT,
    marginTop: -LINE_BOX_HEIGHT / 2,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  label: { width: AXIS_WIDTH },
  hourLine: { flex: 1, height: 1 },
  currentTime: { left: AXIS_WIDTH - 7 },
  currentTimeDot: { width: 8, height: 8, borderRadius: 4 },
  currentTimeLine: { flex: 1, height: 2 },
});
