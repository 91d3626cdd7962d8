import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/theme";
import { radius, sizes, spacing } from "../../theme/tokens";
import { AppIcon } from "../AppIcon";

export interface InputBoxProps {
  icon?: Icon;
  hasError?: boolean;
  /** `input` on a card or sheet, `surface` on the screen's background. */
  background?: "input" | "surface";
  /** Focused or selected. */
  isActive?: boolean;
  children?: ReactNode;
}

export function InputBox({
  icon,
  hasError,
  background = "input",
  isActive,
  children,
}: InputBoxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors[background], borderColor: colors[background] },
        isActive && { backgroundColor: colors.surface, borderColor: colors.accent },
        hasError && { borderColor: colors.danger },
      ]}
    >
      {icon && <AppIcon icon={icon} color="textSecondary" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.medium,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
