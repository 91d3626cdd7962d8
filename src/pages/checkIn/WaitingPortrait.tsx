import { type ReactElement, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import type { Visit } from "../../api/generated";
import { Portrait } from "../../components/Portrait";
import { useTheme } from "../../theme/theme";

const MAX_SIZE = 218;
const ROTATION_DURATION_MS = 1800;
const CIRCLE = { cx: 50, cy: 50, r: 48, strokeWidth: 3.2, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

/** The portrait that security sees, inside a rotating arc. */
export function WaitingPortrait({ visit }: { visit: Visit }): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(useWindowDimensions().height * 0.26, MAX_SIZE);
  const rotation = useSharedValue(0);

  useEffect(() => {
    const turn = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    rotation.set(withRepeat(turn, -1));
  }, [rotation]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get() - 90}deg` }],
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...CIRCLE} stroke={colors.border} />
          <Circle
            {...CIRCLE}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * 0.3, CIRCUMFERENCE]}
          />
        </Svg>
      </Animated.View>
      <Portrait name={visit.employeeName} portraitId={visit.portraitId} size={size * 0.845} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
