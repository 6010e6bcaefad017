import type { ReactNode } from "react";

import { LinkRow } from "@/components/more/link-row";
import { Badge, RowGroup } from "@/components/ui";
import { useBiometricKind } from "@/hooks/use-biometrics";
import { useCurrentUser } from "@/hooks/use-current-user";

import { BiometricRow } from "./biometric-row";

export function SecurityGroup(): ReactNode {
  const { isAdministrator, hasRecoveryCode } = useCurrentUser();
  const biometricKind = useBiometricKind();
  return (
    <RowGroup title="Security">
      {biometricKind && <BiometricRow kind={biometricKind} />}
      <LinkRow title="Change password" href="/password-form" icon="lock" accent="blue" />
      {isAdministrator && (
        <LinkRow
          title="Recovery code"
          href="/recovery-code"
          icon="shield"
          accent="violet"
          badge={!hasRecoveryCode && <Badge tone="warning" label="Not set" />}
        />
      )}
    </RowGroup>
  );
}
