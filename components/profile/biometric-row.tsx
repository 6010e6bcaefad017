import type { ReactNode } from "react";

import type { BiometricKind } from "@/adapters/device-types";
import { BIOMETRIC_LABELS } from "@/components/auth/biometric-labels";
import { IconTile, SwitchRow, useOutcome } from "@/components/ui";
import { useEnableBiometricUnlock } from "@/hooks/use-biometrics";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useIsLockEnabled } from "@/hooks/use-lock";
import { useUpdatePreferences } from "@/hooks/use-preferences";

export function BiometricRow({ kind }: { kind: BiometricKind }): ReactNode {
  const { user } = useCurrentUser();
  const isEnabled = useIsLockEnabled();
  const enableUnlock = useEnableBiometricUnlock();
  const updatePreferences = useUpdatePreferences();
  const { showWarning, showError } = useOutcome();
  const { action, icon } = BIOMETRIC_LABELS[kind];

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) return updatePreferences({ biometricUserId: null });
    const result = await enableUnlock(user.id);
    if (result !== "success" && result !== "cancelled") {
      showWarning("We couldn't confirm it's you, so this stays off.");
    }
  }

  return (
    <SwitchRow
      title={action}
      subtitle="Locks after 5 minutes away"
      leading={<IconTile filled icon={icon} accent="teal" />}
      value={isEnabled}
      onValueChange={(value) => setEnabled(value).catch(showError)}
    />
  );
}
