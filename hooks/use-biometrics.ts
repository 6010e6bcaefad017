import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { BiometricKind, BiometricResult } from "@/adapters/device-types";
import { isUserVerifiedAtom } from "@/state/lock";

import { usePreferences, useUpdatePreferences } from "./use-preferences";

const MAX_FAILED_UNLOCK_COUNT = 3;

/** Is undefined until the device has answered, and null when biometrics cannot be used. */
export function useBiometricKind(): BiometricKind | null | undefined {
  const { biometrics } = useAdapters();
  const [kind, setKind] = useState<BiometricKind | null>();
  useEffect(() => {
    biometrics.getEnrolledKind().then(setKind, () => setKind(null));
  }, [biometrics]);
  return kind;
}

/** Unlocks the app and restores all biometric attempts. Call it once the user is verified. */
export function useMarkUserVerified(): () => Promise<void> {
  const setIsUserVerified = useSetAtom(isUserVerifiedAtom);
  const updatePreferences = useUpdatePreferences();
  return () => {
    setIsUserVerified(true);
    return updatePreferences({ failedUnlockCount: 0 });
  };
}

interface BiometricUnlock {
  remainingAttemptCount: number;
  attemptUnlock: () => Promise<BiometricResult>;
}

export function useBiometricUnlock(): BiometricUnlock {
  const { biometrics } = useAdapters();
  const { failedUnlockCount } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const markUserVerified = useMarkUserVerified();

  async function attemptUnlock(): Promise<BiometricResult> {
    const result = await biometrics.authenticate("Unlock Hourlay");
    if (result === "success") await markUserVerified();
    if (result === "failed") await updatePreferences({ failedUnlockCount: failedUnlockCount + 1 });
    if (result === "lockedOut") {
      await updatePreferences({ failedUnlockCount: MAX_FAILED_UNLOCK_COUNT });
    }
    return result;
  }

  return { remainingAttemptCount: MAX_FAILED_UNLOCK_COUNT - failedUnlockCount, attemptUnlock };
}

/** Turns the lock on after one successful check, which proves that the user can open it again. */
export function useEnableBiometricUnlock(): (userId: string) => Promise<BiometricResult> {
  const { biometrics } = useAdapters();
  const updatePreferences = useUpdatePreferences();
  const markUserVerified = useMarkUserVerified();
  return async (userId) => {
    const result = await biometrics.authenticate("Confirm that it's you");
    if (result === "success") {
      await markUserVerified();
      await updatePreferences({ biometricUserId: userId });
    }
    return result;
  };
}
