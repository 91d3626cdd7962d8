import { type ReactElement, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

const OFFSET_Y = 12;
const DURATION_MS = 260;

/** Fades upward once, when it mounts. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * OFFSET_Y }],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
