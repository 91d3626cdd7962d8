import { type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "../../theme/tokens";
import { GradientBackground } from "./GradientBackground";
import { NavigationInsetsContext, useBottomPadding } from "./navigationInsets";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

export interface ScreenFrameProps extends Partial<ScreenHeaderProps> {
  /** Stays at the bottom, within thumb reach. */
  footer?: ReactNode;
  /** Lifts the maximum content width, for a two-pane layout. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Background, safe areas, header (when there is a `title`) and footer. It does not scroll. */
export function ScreenFrame({
  title,
  footer,
  isFullWidth,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const navigationInsets = useContext(NavigationInsetsContext);
  const paddingBottom = useBottomPadding();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left + navigationInsets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, insetStyle]}>
      <GradientBackground />
      <View style={[styles.column, !isFullWidth && styles.limitedWidth]}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        <View style={styles.body}>{children}</View>
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: paddingBottom - spacing.gap }}
            style={[styles.footer, { paddingBottom }]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%" },
  limitedWidth: { maxWidth: sizes.contentMaxWidth },
  body: { flex: 1 },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
