import { useState, type ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { isOfflineError } from "@/api/errors";
import { Badge, Banner, Button, IconTile, Row, RowGroup, useOutcome } from "@/components/ui";
import { useDevicePolling, useRequestDevice, useSession, useSignOut } from "@/hooks/use-session";

import { AuthScreen } from "./auth-screen";
import { DeviceRecoverySheet } from "./device-recovery-sheet";
import { IconMark } from "./icon-mark";

function DeviceRow({ badge }: { badge: ReactNode }): ReactNode {
  const { device } = useAdapters();
  return (
    <RowGroup>
      <Row
        title={device.name}
        subtitle="This device"
        leading={<IconTile icon="smartphone" accent="blue" />}
        badge={badge}
      />
    </RowGroup>
  );
}

function SignOutButton(): ReactNode {
  return <Button variant="plain" label="Sign out" onPress={useSignOut()} />;
}

function PendingDevice(): ReactNode {
  const { error } = useDevicePolling();
  const [isRecovering, setIsRecovering] = useState(false);
  const errorMessage = isOfflineError(error)
    ? "You're offline. We'll check again when you're connected."
    : "We couldn't check for approval, and will keep trying.";

  return (
    <AuthScreen
      mark={<IconMark icon="clock" />}
      title="Waiting for approval"
      subtitle="An administrator has to authorize each new device. Hourlay opens as soon as they do."
      footer={
        <>
          <Button
            variant="plain"
            label="Use a recovery code"
            onPress={() => setIsRecovering(true)}
          />
          <SignOutButton />
        </>
      }
    >
      <DeviceRow badge={<Badge tone="warning" label="Request sent" />} />
      {error ? <Banner icon="cloud-off" message={errorMessage} /> : null}
      {isRecovering && <DeviceRecoverySheet onClose={() => setIsRecovering(false)} />}
    </AuthScreen>
  );
}

function RevokedDevice(): ReactNode {
  const requestDevice = useRequestDevice();
  const { showError } = useOutcome();
  return (
    <AuthScreen
      mark={<IconMark icon="slash" tone="danger" />}
      title="This device isn't allowed"
      subtitle="An administrator turned down or removed its access. If that was a mistake, ask again."
      footer={<SignOutButton />}
    >
      <DeviceRow badge={<Badge tone="danger" label="Revoked" />} />
      <Button
        label="Ask again"
        loading={requestDevice.isPending}
        onPress={() => requestDevice.mutate(undefined, { onError: showError })}
      />
    </AuthScreen>
  );
}

export function DevicePendingScreen(): ReactNode {
  return useSession().status === "revoked" ? <RevokedDevice /> : <PendingDevice />;
}
