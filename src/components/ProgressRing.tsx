import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { ColorName } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { AppText } from "./AppText";

interface ProgressRingProps {
  completedCount: number;
  totalCount: number;
  size: number;
  color?: ColorName;
}

/** A ring around a fraction such as 22/24. */
export function ProgressRing({
  completedCount,
  totalCount,
  size,
  color = "accent",
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = size / 10;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: "none" };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = `${completedCount}/${totalCount}`;

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {completedCount > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * completedCount) / totalCount, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant={fraction.length > 5 ? "badge" : "button"} allowFontScaling={false}>
        {fraction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
