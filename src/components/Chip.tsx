import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "../theme/theme";
import { radius, sizes, spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  /** The unselected color: `input` on a card, `surface` on the screen's background. */
  background?: "surface" | "input";
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  background = "surface",
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[isSelected ? "primary" : background] }]}
    >
      <AppText
        variant="secondaryStrong"
        color={isSelected ? "onPrimary" : "text"}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    minHeight: CHIP_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: spacing.tight,
    borderRadius: radius.round,
  },
});
