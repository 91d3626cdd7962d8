import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { type Tone, toneColors } from "../theme/palettes";
import { useTheme } from "../theme/theme";
import { radius, spacing } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { toneIcons } from "./toneIcons";

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard tone="success" message={text1} />,
  info: ({ text1 }) => <ToastCard tone="neutral" message={text1} />,
  error: ({ text1 }) => <ToastCard tone="danger" message={text1} />,
};

/** Displays the messages of services/toast. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.medium} />;
}

function ToastCard({ tone, message }: { tone: Tone; message?: string }): ReactElement | null {
  const { colors } = useTheme();
  if (!message) return null;

  return (
    <View
      role="status"
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <AppIcon icon={toneIcons[tone]} color={toneColors[tone].foreground} size={22} isFilled />
      <AppText style={styles.message}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.medium,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: "0 8px 24px rgba(0, 0, 0, 0.18)",
  },
  message: { flexShrink: 1 },
});
