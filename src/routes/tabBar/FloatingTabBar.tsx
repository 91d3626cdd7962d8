import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../theme/theme";
import { radius, sizes, spacing } from "../../theme/tokens";
import { TabButton, type TabItem } from "./TabButton";

const SLIDE_DURATION_MS = 220;

/** The phone's tab bar: a pill with a sliding indicator, and Account as a round button beside it. */
export function FloatingTabBar({ items }: { items: TabItem[] }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [trackWidth, setTrackWidth] = useState(0);

  const accountItem = items.find(({ name }) => name === "AccountTab");
  const pillItems = items.filter((item) => item !== accountItem);
  const selectedIndex = pillItems.findIndex(({ isSelected }) => isSelected);
  const bottom = Math.max(insets.bottom, spacing.gutter);
  const fillStyle = [styles.fill, { backgroundColor: colors.tabBar }];

  return (
    <>
      <TabBarScrim height={bottom + sizes.tabBar + spacing.card} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        <View style={[fillStyle, styles.pill]}>
          <View
            style={styles.track}
            onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          >
            {selectedIndex >= 0 && trackWidth > 0 && (
              <TabIndicator index={selectedIndex} width={trackWidth / pillItems.length} />
            )}
            {pillItems.map((item) => (
              <TabButton key={item.name} item={item} style={styles.pillButton} />
            ))}
          </View>
        </View>
        {accountItem && (
          <TabButton item={accountItem} hasLabel={false} style={[fillStyle, styles.roundButton]} />
        )}
      </View>
    </>
  );
}

/** Fades out the content that scrolls behind the bar. */
function TabBarScrim({ height }: { height: number }): ReactElement {
  const { background } = useTheme().colors;
  const transparentBackground = `${background}00`;

  return (
    <LinearGradient
      colors={[transparentBackground, background]}
      locations={[0, 0.7]}
      style={[styles.scrim, { height }]}
    />
  );
}

function TabIndicator({ index, width }: { index: number; width: number }): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(index * width, { duration: SLIDE_DURATION_MS }) }],
  }));
  return (
    <Animated.View
      style={[styles.indicator, { width, backgroundColor: colors.fillHighlight }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    left: spacing.card,
    right: spacing.card,
    flexDirection: "row",
    gap: spacing.small,
  },
  fill: {
    height: sizes.tabBar,
    borderRadius: radius.round,
    boxShadow: "0 8px 20px rgba(0, 0, 0, 0.22)",
  },
  pill: { flex: 1, padding: 5 },
  track: { flex: 1, flexDirection: "row" },
  pillButton: { flex: 1 },
  roundButton: { width: sizes.tabBar },
  indicator: { position: "absolute", top: 0, bottom: 0, borderRadius: radius.round },
});
