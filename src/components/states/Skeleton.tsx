import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useTheme } from "../../theme/theme";
import { radius, sizes, spacing } from "../../theme/tokens";

const PULSE_DURATION_MS = 800;

export interface SkeletonShape {
  /** The heights of the cards at the top of the content. */
  cardHeights?: number[];
  /** The number of rows below them. */
  rowCount?: number;
}

export function Skeleton({ cardHeights = [], rowCount = 0 }: SkeletonShape): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, animatedStyle]}
    >
      {cardHeights.map((height, index) => (
        <SkeletonCard key={index} height={height} />
      ))}
      {Array.from({ length: rowCount }, (_value, index) => (
        <SkeletonCard key={index} />
      ))}
    </Animated.View>
  );
}

function SkeletonCard({ height }: { height?: number }): ReactElement {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors.input };

  return (
    <View
      style={[
        styles.card,
        {
          height,
          backgroundColor: colors.surface,
          borderRadius: height ? radius.card : radius.control,
        },
      ]}
    >
      <View style={styles.row}>
        <View style={[styles.tile, fillStyle]} />
        <View style={styles.lines}>
          <View style={[styles.titleLine, fillStyle]} />
          <View style={[styles.subtitleLine, fillStyle]} />
        </View>
      </View>
      {height !== undefined && <View style={[styles.body, fillStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
  card: { gap: spacing.medium, padding: 14 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.medium },
  tile: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radius.iconTile },
  lines: { flex: 1, gap: spacing.small },
  titleLine: { width: "60%", height: 14, borderRadius: radius.round },
  subtitleLine: { width: "38%", height: 10, borderRadius: radius.round },
  body: { flex: 1, borderRadius: radius.control },
});
