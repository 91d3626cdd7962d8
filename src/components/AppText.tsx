import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { ColorName } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { type TextVariant, typography } from "../theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
