import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorMessage } from "../../api/errors";

export type ToastType = "success" | "info" | "error";

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  // A live region would be read on Android only.
  AccessibilityInfo.announceForAccessibility(message);
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast("error", getErrorMessage(error));
}
