import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { AppState } from "react-native";

import { isCoveredAtom, isUserVerifiedAtom } from "@/state/lock";

import { usePreferences } from "./use-preferences";
import { useSession } from "./use-session";

const LOCK_DELAY_MS = 5 * 60 * 1000;

/** Whether the signed-in user has turned on biometric unlock on this device. */
export function useIsLockEnabled(): boolean {
  const session = useSession();
  const { biometricUserId } = usePreferences();
  return session.status === "authorized" && session.currentUser.user.id === biometricUserId;
}

export function useIsLocked(): boolean {
  const isUserVerified = useAtomValue(isUserVerifiedAtom);
  return useIsLockEnabled() && !isUserVerified;
}

/**
 * Whether the content must be covered: the system would otherwise show its last frame in the app
 * switcher, and again for an instant before the lock.
 */
export function useIsCovered(): boolean {
  return useAtomValue(isCoveredAtom);
}

/** Locks the app when it returns after LOCK_DELAY_MS in the background. Call it once, at the root. */
export function useAutoLock(): void {
  const isLockEnabled = useIsLockEnabled();
  const isSignedOut = useSession().status === "signedOut";
  const setIsUserVerified = useSetAtom(isUserVerifiedAtom);
  const setIsCovered = useSetAtom(isCoveredAtom);

  // The next session can only begin with a password, which needs no second check.
  useEffect(() => {
    if (isSignedOut) setIsUserVerified(true);
  }, [isSignedOut, setIsUserVerified]);

  useEffect(() => {
    if (!isLockEnabled) return;
    let backgroundedAt: number | null = null;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") backgroundedAt ??= Date.now();
      if (state === "active" && backgroundedAt !== null) {
        const elapsedMs = Date.now() - backgroundedAt;
        // A negative value means that the clock was set back.
        if (elapsedMs >= LOCK_DELAY_MS || elapsedMs < 0) setIsUserVerified(false);
        backgroundedAt = null;
      }
      // iOS shows the app in the app switcher while it is only "inactive".
      setIsCovered(state !== "active");
    });
    return () => {
      subscription.remove();
      setIsCovered(false);
    };
  }, [isLockEnabled, setIsCovered, setIsUserVerified]);
}
