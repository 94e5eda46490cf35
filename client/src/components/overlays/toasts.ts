import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorMessage } from "../../api/errors";

export type ToastType = "success" | "info" | "error";

/** An event that a screen also shows in place. "chat/" is followed by a tour id. */
export type ToastTopic = "rideEnd" | `chat/${string}`;

const suppressedTopics = new Set<ToastTopic>();

/** Until the returned function is called, toasts about `topic` go to screen readers only. */
export function suppressToasts(topic: ToastTopic): () => void {
  suppressedTopics.add(topic);
  return () => void suppressedTopics.delete(topic);
}

export function showToast(type: ToastType, message: string, topic?: ToastTopic): void {
  if (topic === undefined || !suppressedTopics.has(topic)) Toast.show({ type, text1: message });
  // A live region would be read on Android only.
  AccessibilityInfo.announceForAccessibility(message);
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast("error", getErrorMessage(error));
}
