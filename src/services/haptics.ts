import * as Haptics from "expo-haptics";

type HapticPattern = "press" | "success" | "warning" | "error";

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(pattern: HapticPattern): void {
  if (pattern === "press") void Haptics.selectionAsync();
  else void Haptics.notificationAsync(FEEDBACK_TYPES[pattern]);
}
