import type { DeviceAdapter, SecureStoreAdapter } from "@/adapters/device-types";

export const DEVICE_KEY_STORAGE_KEY = "deviceKey";

/** Returns the secret that identifies this installation, and generates it on first use. */
export async function getDeviceKey(
  secureStore: SecureStoreAdapter,
  device: DeviceAdapter,
): Promise<string> {
  const storedKey = await secureStore.getItem(DEVICE_KEY_STORAGE_KEY);
  if (storedKey !== null) return storedKey;
  const deviceKey = device.generateSecret();
  await secureStore.setItem(DEVICE_KEY_STORAGE_KEY, deviceKey);
  return deviceKey;
}
