import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useTheme } from "../theme/theme";
import { radius } from "../theme/tokens";
import { formatCount } from "../utils/formatCount";
import { AppText } from "./AppText";

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A red count on the top right corner of its parent. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.dangerFill }, style]}>
      <AppText variant="tab" color="onFill" maxFontSizeMultiplier={1.2} isCentered>
        {formatCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
});
