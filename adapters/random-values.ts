import { v7 } from "uuid";

import type { DeviceAdapter } from "./device-types";

/** Hermes has no global `crypto`, so the caller supplies the source of random bytes. */
export function createRandomGenerators(
  getRandomBytes: (byteCount: number) => Uint8Array,
): Pick<DeviceAdapter, "generateId" | "generateSecret"> {
  let lastTimestamp = 0;
  return {
    generateId() {
      // uuid keeps ids of one millisecond in order only when it is called without options.
      lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
      return v7({ msecs: lastTimestamp, random: getRandomBytes(16) });
    },
    generateSecret: () =>
      Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, "0")).join(""),
  };
}
