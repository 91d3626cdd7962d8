import type { Icon } from "iconsax-react-nativejs";
import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAsyncAction } from "../hooks/useAsyncAction";
import type { ColorName } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { radius, sizes, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { foreground: "onPrimary", background: "primary" },
  /** On a card or a sheet. */
  secondary: { foreground: "text", background: "input" },
  /** The secondary button on the screen's background. */
  surface: { foreground: "text", background: "surface" },
  success: { foreground: "onFill", background: "successFill" },
  danger: { foreground: "onFill", background: "dangerFill" },
  dangerTint: { foreground: "danger", background: "dangerTint" },
  /** On a filled background, such as the granted pass. */
  translucent: { foreground: "onFill", background: "fillHighlight" },
  text: { foreground: "accentText", background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

const TILE_ALPHA_HEX = "24";

export type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonAction {
  label: string;
  /** When it returns a promise, the button shows a spinner until it settles; see useAsyncAction. */
  onPress: () => unknown;
}

interface ButtonProps extends ButtonAction {
  /** For a `label` that several buttons on the screen share. Default: `label`. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: Icon;
  /** Drawn in a tile at the end of the button, with the label at the start. */
  trailingIcon?: Icon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress);
  const { foreground, background } = VARIANT_COLORS[variant];
  const isBusy = isLoading || isPending;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        isDisabled && styles.disabled,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <AppIcon icon={icon} color={foreground} isFilled />}
      <AppText
        variant="button"
        color={foreground}
        isCentered={!trailingIcon}
        style={[
          styles.label,
          isCompact && styles.compactLabel,
          trailingIcon && styles.leadingLabel,
        ]}
      >
        {label}
      </AppText>
      {trailingIcon && (
        <View
          style={[styles.trailingTile, { backgroundColor: colors[foreground] + TILE_ALPHA_HEX }]}
        >
          <AppIcon icon={trailingIcon} color={foreground} isFilled />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radius.control,
  },
  compactButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
  leadingLabel: { flex: 1 },
  trailingTile: { padding: 7, borderRadius: 10 },
});
