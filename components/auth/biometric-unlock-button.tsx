import { useEffect, useEffectEvent, useState, type ReactNode } from "react";

import type { BiometricKind, BiometricResult } from "@/adapters/device-types";
import { Banner, Button } from "@/components/ui";
import { useBiometricKind, useBiometricUnlock } from "@/hooks/use-biometrics";
import { formatCount } from "@/libs/number-format";

import { BIOMETRIC_LABELS } from "./biometric-labels";

const UNAVAILABLE_MESSAGE = "Biometric unlock isn't available. Enter your password.";

function UnlockPrompt({ kind }: { kind: BiometricKind }): ReactNode {
  const { remainingAttemptCount, attemptUnlock } = useBiometricUnlock();
  const [lastResult, setLastResult] = useState<BiometricResult>();
  const promptUser = (): void => void attemptUnlock().then(setLastResult);

  const promptOnOpen = useEffectEvent(() => {
    if (remainingAttemptCount > 0) promptUser();
  });
  useEffect(() => promptOnOpen(), []);

  if (remainingAttemptCount <= 0) {
    return <Banner tone="warning" message="Too many attempts. Enter your password to unlock." />;
  }
  const { action, icon } = BIOMETRIC_LABELS[kind];
  return (
    <>
      <Button variant="tinted" icon={icon} label={action} onPress={promptUser} />
      {lastResult === "failed" && (
        <Banner
          tone="warning"
          message={`Not recognized. ${formatCount(remainingAttemptCount, "attempt")} left.`}
        />
      )}
      {lastResult === "unavailable" && <Banner message={UNAVAILABLE_MESSAGE} />}
    </>
  );
}

/** Prompts once when it appears, and again on each press. */
export function BiometricUnlockButton(): ReactNode {
  const kind = useBiometricKind();
  if (kind === undefined) return null;
  return kind === null ? <Banner message={UNAVAILABLE_MESSAGE} /> : <UnlockPrompt kind={kind} />;
}
