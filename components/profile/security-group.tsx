import { router } from "expo-router";
import type { ReactNode } from "react";

import { Badge, IconTile, Row, RowGroup } from "@/components/ui";
import { useBiometricKind } from "@/hooks/use-biometrics";
import { useCurrentUser } from "@/hooks/use-current-user";

import { BiometricRow } from "./biometric-row";

export function SecurityGroup(): ReactNode {
  const { isAdministrator, hasRecoveryCode } = useCurrentUser();
  const biometricKind = useBiometricKind();
  return (
    <RowGroup title="Security">
      {biometricKind && <BiometricRow kind={biometricKind} />}
      <Row
        plain
        chevron
        title="Change password"
        leading={<IconTile filled icon="lock" accent="blue" />}
        onPress={() => router.push("/password-form")}
      />
      {isAdministrator && (
        <Row
          plain
          chevron
          title="Recovery code"
          leading={<IconTile filled icon="shield" accent="violet" />}
          badge={hasRecoveryCode ? undefined : <Badge tone="warning" label="Not set" />}
          onPress={() => router.push("/recovery-code")}
        />
      )}
    </RowGroup>
  );
}
