import Constants from "expo-constants";
import { getRandomValues } from "expo-crypto";
import { Linking, Platform } from "react-native";

import type { DeviceAdapter } from "../device-types";
import { createRandomGenerators } from "../random-values";

export const device: DeviceAdapter = {
  name: Constants.deviceName || (Platform.OS === "ios" ? "iPhone" : "Android phone"),
  platform: Platform.OS,
  // Unlike getRandomBytes, getRandomValues never falls back to Math.random under a debugger.
  ...createRandomGenerators((byteCount) => getRandomValues(new Uint8Array(byteCount))),
  openSettings: () => Linking.openSettings(),
};
