import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import type { Resource } from "../../../api/generated";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { resourceIcons } from "../../../components/resourceIcons";
import { spacing } from "../../../theme/tokens";
import { AXIS_WIDTH } from "./HourGrid";
import { MAX_FONT_SCALE } from "./timelineLayout";

interface ResourceHeaderProps {
  resources: Resource[];
  columnWidth: number;
  scrollX: SharedValue<number>;
}

/** The column titles. They stay above the hours and follow the columns' horizontal scroll offset. */
export function ResourceHeader({
  resources,
  columnWidth,
  scrollX,
}: ResourceHeaderProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={styles.viewport}>
      <Animated.View
        style={[styles.titles, { width: columnWidth * resources.length }, animatedStyle]}
      >
        {resources.map(({ id, kind, label }) => (
          <View key={id} style={[styles.title, { width: columnWidth }]}>
            <AppIcon icon={resourceIcons[kind]} color="textSecondary" size={14} />
            <AppText
              variant="secondaryStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    marginLeft: spacing.medium + AXIS_WIDTH,
    marginRight: spacing.medium,
    overflow: "hidden",
  },
  titles: { flexDirection: "row", paddingTop: 14, paddingBottom: spacing.tight },
  title: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.tight,
    paddingHorizontal: 2,
  },
  label: { flexShrink: 1 },
});
