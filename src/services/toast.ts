import Toast from "react-native-toast-message";
import { getErrorMessage } from "../api/getErrorMessage";

export function showSuccessToast(message: string): void {
  Toast.show({ type: "success", text1: message, visibilityTime: 2500 });
}

export function showInfoToast(message: string): void {
  Toast.show({ type: "info", text1: message, visibilityTime: 4000 });
}

export function showErrorToast(error: unknown): void {
  Toast.show({ type: "error", text1: getErrorMessage(error), visibilityTime: 5000 });
}
