import "react-native-gesture-handler/jestSetup";

import Feather from "@expo/vector-icons/Feather";
import type { PropsWithChildren } from "react";

// The app loads this font before its first screen. An icon would otherwise load it after its render.
beforeAll(() => Feather.loadFont());

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// expo-router's testing library replaces reanimated with this module, which lacks two exports.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  LayoutAnimationConfig: ({ children }: PropsWithChildren) => children,
  useReducedMotion: () => true,
}));

jest.mock("react-native-reanimated", () => jest.requireMock("react-native-reanimated/mock"));

// FlashList 2.0.2's own jestSetup replaces the list with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// jest-expo's stand-in for the native @expo/ui module lacks the palette that Android menus read.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  const requireNativeModule = (name: string) =>
    name === "ExpoUI"
      ? Object.assign(expo.requireNativeModule(name), { getMaterialColors: () => ({}) })
      : expo.requireNativeModule(name);
  return { ...expo, requireNativeModule };
});

// These two look up their native module on import, and jest-expo has no stand-in for it.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("react-native-webview", () => ({ WebView: jest.fn(() => null) }));
