import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../theme/tokens";
import { useBottomPadding } from "./navigationInsets";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

/** Keeps a focused field's error text, and the button below it, above the keyboard. */
const KEYBOARD_OFFSET = 110;

export interface ScrollScreenProps extends ScreenFrameProps {
  onRefresh?: () => unknown;
}

export function ScrollScreen({
  onRefresh,
  children,
  ...frameProps
}: ScrollScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomPadding = useBottomPadding();

  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View
          // Lets a keyboard scroll a page that has no control of its own.
          tabIndex={Platform.select({ web: 0 } as const)}
          style={[
            styles.content,
            { paddingBottom: frameProps.footer ? spacing.gap : bottomPadding },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
});
