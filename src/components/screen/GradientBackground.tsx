import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { useTheme } from "../../theme/theme";

/** Fills its parent with the background color and two radial gradients. */
export function GradientBackground(): ReactElement {
  const { colors, backgroundGradient } = useTheme();
  const idPrefix = useId();
  const gradients = [
    { id: `${idPrefix}top`, cx: 84, cy: 5, opacity: backgroundGradient.topOpacity },
    { id: `${idPrefix}bottom`, cx: 18, cy: 84, opacity: backgroundGradient.bottomOpacity },
  ];

  return (
    <View aria-hidden style={[styles.layer, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {gradients.map(({ id, cx, cy, opacity }) => (
            <RadialGradient key={id} id={id} cx={cx} cy={cy} r={56} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={backgroundGradient.color} stopOpacity={opacity} />
              <Stop
                offset={0.5}
                stopColor={backgroundGradient.color}
                stopOpacity={opacity * 0.42}
              />
              <Stop offset={1} stopColor={backgroundGradient.color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {gradients.map(({ id }) => (
          <Rect key={id} width={100} height={100} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
