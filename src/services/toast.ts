import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";
import { getErrorMessage } from "../api/getErrorMessage";

const DURATIONS_MS = { success: 2500, info: 4000, error: 5000 };

export function showSuccessToast(message: string): void {
  showToast("success", message);
}

export function showInfoToast(message: string): void {
  showToast("info", message);
}

export function showErrorToast(error: unknown): void {
  showToast("error", getErrorMessage(error));
}

function showToast(type: keyof typeof DURATIONS_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  // Only a browser announces the role "status" by itself.
  AccessibilityInfo.announceForAccessibility(message);
}
