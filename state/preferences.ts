import { atom } from "jotai";

import type { Appearance } from "@/theme";

/** Choices that belong to this device, not to an account. */
export interface Preferences {
  appearance: Appearance;
  /** The user who turned on biometric unlock. */
  biometricUserId: string | null;
  /** Consecutive failures. It is stored so that a relaunch grants no further attempts. */
  failedUnlockCount: number;
}

export const INITIAL_PREFERENCES: Preferences = {
  appearance: "system",
  biometricUserId: null,
  failedUnlockCount: 0,
};

export const preferencesAtom = atom(INITIAL_PREFERENCES);
