import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

import { biometrics } from "../biometrics";

jest.mock("expo-local-authentication");

const library = jest.mocked(LocalAuthentication);
const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

function arrangeSensor({ hasHardware = true, isEnrolled = true, types = [FACIAL_RECOGNITION] }) {
  library.hasHardwareAsync.mockResolvedValue(hasHardware);
  library.isEnrolledAsync.mockResolvedValue(isEnrolled);
  library.supportedAuthenticationTypesAsync.mockResolvedValue(types);
}

test("reports no kind when the phone has no sensor", async () => {
  arrangeSensor({ hasHardware: false });

  expect(await biometrics.getEnrolledKind()).toBeNull();
});

test("reports no kind when nobody is enrolled", async () => {
  arrangeSensor({ isEnrolled: false });

  expect(await biometrics.getEnrolledKind()).toBeNull();
});

test("names a face sensor as the platform does", async () => {
  arrangeSensor({ types: [FINGERPRINT, FACIAL_RECOGNITION] });

  expect(await biometrics.getEnrolledKind()).toBe(Platform.OS === "ios" ? "faceId" : "face");
});

test("names a fingerprint sensor as the platform does", async () => {
  arrangeSensor({ types: [FINGERPRINT] });

  expect(await biometrics.getEnrolledKind()).toBe(
    Platform.OS === "ios" ? "touchId" : "fingerprint",
  );
});

test("reports a match as success", async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate("Unlock")).toBe("success");
});

test("does not accept the phone's passcode", async () => {
  library.authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate("Unlock");

  expect(library.authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, cancelLabel: "Cancel" }),
  );
});

test.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["user_fallback", "cancelled"],
  ["lockout", "lockedOut"],
  ["not_available", "unavailable"],
  ["not_enrolled", "unavailable"],
  ["authentication_failed", "failed"],
  ["unknown", "failed"],
] as const)("reports the error %s as %s", async (error, expected) => {
  library.authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate("Unlock")).toBe(expected);
});
