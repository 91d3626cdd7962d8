import { type ReactElement, useState } from "react";
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { playHaptic } from "../services/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a press scales it to 0.97 and plays a haptic. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  function animatePress(toValue: number): void {
    Animated.timing(pressProgress, {
      toValue,
      duration: 90,
      useNativeDriver: Platform.OS !== "web",
    }).start();
  }

  function handlePress(): void {
    playHaptic("press");
    onPress();
  }

  const feedbackStyle = isMotionReduced
    ? { opacity: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.7] }) }
    : {
        transform: [
          { scale: pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 0.97] }) },
        ],
      };

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[feedbackStyle, style]}
    />
  );
}
