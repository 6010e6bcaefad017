import { notificationAsync } from "expo-haptics";
import * as SecureStore from "expo-secure-store";
import { validate, version } from "uuid";

import { device } from "../device";
import { haptics } from "../haptics";
import { secureStore } from "../secure-store";

jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes: Uint8Array) => bytes.map((_, index) => index),
}));
jest.mock("expo-haptics");
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test("an id is a UUIDv7", () => {
  const id = device.generateId();

  expect([validate(id), version(id)]).toEqual([true, 7]);
});

test("ids created within one millisecond are distinct and in order", () => {
  const ids = Array.from({ length: 100 }, () => device.generateId());

  expect([...new Set(ids)].sort()).toEqual(ids);
});

test("a secret is 32 bytes from expo-crypto in hexadecimal", () => {
  expect(device.generateSecret()).toBe(
    "000102030405060708090a0b0c0d0e0f101112131415161718191a1b1c1d1e1f",
  );
});

test("secure values are excluded from backups", async () => {
  await secureStore.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: 1 });
});

test("an outcome plays the matching notification haptic", () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  haptics.playHaptic("warning");

  expect(notificationAsync).toHaveBeenCalledWith("warning");
});
