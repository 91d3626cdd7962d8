import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useTheme } from "../theme/theme";
import { radius, sizes } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import type { ButtonAction } from "./Button";
import { CountBadge } from "./CountBadge";
import { Touchable } from "./Touchable";

const VARIANTS = {
  surface: { foreground: "text", background: "surface", borderRadius: radius.round },
  primary: { foreground: "onPrimary", background: "primary", borderRadius: radius.round },
  accent: { foreground: "accentText", background: "accentTint", borderRadius: radius.iconTile },
  translucent: { foreground: "onFill", background: "fillHighlight", borderRadius: radius.round },
} as const;

interface IconButtonProps extends ButtonAction {
  icon: Icon;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress);
  const { foreground, background, borderRadius } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={runAction}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderRadius },
        isDisabled && styles.disabled,
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <AppIcon icon={icon} color={foreground} />
      )}
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
});
