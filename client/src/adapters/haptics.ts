import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import { runDetached } from "../core/logging";
import type { Haptics } from "../ports/Haptics";

export const haptics: Haptics = {
  // Lighter styles cannot be felt through gloves.
  playTap: () => runDetached("playTap", impactAsync(ImpactFeedbackStyle.Heavy)),
  playSuccess: () =>
    runDetached("playSuccess", notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () =>
    runDetached("playWarning", notificationAsync(NotificationFeedbackType.Warning)),
};
