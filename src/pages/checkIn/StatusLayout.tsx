import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { FadeInView } from "../../components/FadeInView";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { spacing } from "../../theme/tokens";

export const STATUS_MAX_WIDTH = 440;
export const STATUS_ICON_SIZE = 96;

interface StatusLayoutProps {
  /** Shown at the top of the screen. */
  banner?: ReactNode;
  illustration: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A visit's state on a screen of its own: illustration, title, details and buttons. */
export function StatusLayout({
  banner,
  illustration,
  title,
  message,
  footer,
  children,
}: StatusLayoutProps): ReactElement {
  return (
    <ScrollScreen footer={<View style={styles.column}>{footer}</View>}>
      <View style={[styles.column, styles.banner]}>{banner}</View>
      <FadeInView style={[styles.column, styles.content]}>
        <View aria-live="polite" style={styles.summary}>
          {illustration}
          <AppText role="heading" variant="title" isCentered style={styles.title}>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
        </View>
        {children}
      </FadeInView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", width: "100%", maxWidth: STATUS_MAX_WIDTH, gap: spacing.gap },
  banner: { paddingTop: spacing.small },
  content: { flexGrow: 1, justifyContent: "center" },
  summary: { alignItems: "center", gap: spacing.small, marginBottom: spacing.card },
  title: { marginTop: spacing.medium },
  message: { maxWidth: 290 },
});
