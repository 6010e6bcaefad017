import { useMemo } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { toast } from "sonner-native";

import { useAdapters } from "@/adapters/adapters-context";
import { getErrorMessage } from "@/libs/error-messages";

type Outcome = {
  showSuccess: (message: string) => void;
  showWarning: (message: string) => void;
  showError: (error: unknown) => void;
};

/** Reports the result of an action with a haptic and a toast. */
export function useOutcome(): Outcome {
  const { haptics } = useAdapters();
  return useMemo(() => {
    const showOutcome = (kind: "success" | "warning" | "error", message: string): void => {
      haptics.playHaptic(kind);
      toast[kind](message);
      // A toast is a live region, which React Native implements only on Android.
      if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
    };
    return {
      showSuccess: (message) => showOutcome("success", message),
      showWarning: (message) => showOutcome("warning", message),
      showError: (error) => showOutcome("error", getErrorMessage(error)),
    };
  }, [haptics]);
}
