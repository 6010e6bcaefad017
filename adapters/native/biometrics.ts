import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

import type { BiometricResult, BiometricsAdapter } from "../device-types";

const RESULTS_BY_ERROR: Partial<Record<string, BiometricResult>> = {
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  timeout: "cancelled",
  user_cancel: "cancelled",
  user_fallback: "cancelled",
  lockout: "lockedOut",
  missing_usage_description: "unavailable",
  not_available: "unavailable",
  not_enrolled: "unavailable",
  passcode_not_set: "unavailable",
};

export const biometrics: BiometricsAdapter = {
  async getEnrolledKind() {
    const [hasHardware, isEnrolled, types] = await Promise.all([
      LocalAuthentication.hasHardwareAsync(),
      LocalAuthentication.isEnrolledAsync(),
      LocalAuthentication.supportedAuthenticationTypesAsync(),
    ]);
    if (!hasHardware || !isEnrolled) return null;
    const hasFaceSensor = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
    if (Platform.OS === "ios") return hasFaceSensor ? "faceId" : "touchId";
    return hasFaceSensor ? "face" : "fingerprint";
  },

  async authenticate(promptMessage) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage,
      // The fallback is the account's password, not the phone's passcode.
      disableDeviceFallback: true,
      // Android requires this label when the device fallback is disabled.
      cancelLabel: "Cancel",
      fallbackLabel: "Use password",
    });
    return result.success ? "success" : (RESULTS_BY_ERROR[result.error] ?? "failed");
  },
};
