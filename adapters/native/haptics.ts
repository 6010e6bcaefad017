import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticsAdapter } from "../device-types";

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: HapticsAdapter = {
  playHaptic(kind) {
    const playback =
      kind === "selection" ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[kind]);
    // A phone without a vibration motor must not fail the action that the haptic accompanies.
    playback.catch(() => undefined);
  },
};
