import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Device } from "@/api/generated/types.gen";
import {
  Avatar,
  Badge,
  Button,
  Row,
  RowMenu,
  Stack,
  useConfirmedAction,
  useOutcome,
} from "@/components/ui";
import { useDecideDevice } from "@/hooks/use-devices";
import { formatTimeAgo } from "@/libs/date-format";
import { spacing } from "@/theme";

const PLATFORM_LABELS: Record<string, string> = { ios: "iOS", android: "Android", web: "Browser" };

function describeDevice(device: Device): string {
  const identity = `${device.name} · ${PLATFORM_LABELS[device.platform] ?? device.platform}`;
  if (device.state === "pending") return `${identity}\nAsked ${formatTimeAgo(device.requestedAt)}`;

  const decision = device.state === "authorized" ? "Authorized" : "Revoked";
  return [
    identity,
    `Last seen ${formatTimeAgo(device.lastSeenAt)}`,
    device.decidedByName && `${decision} by ${device.decidedByName}`,
  ]
    .filter(Boolean)
    .join("\n");
}

export function DeviceRow({
  device,
  isCurrent,
}: {
  device: Device;
  isCurrent: boolean;
}): ReactNode {
  const decideDevice = useDecideDevice();
  const runConfirmed = useConfirmedAction();
  const { showSuccess, showError } = useOutcome();
  const { id, name, userName, state } = device;
  const subject = `${userName}'s ${name}`;
  const isPending = state === "pending";
  const revokeLabel = isPending ? "Decline" : "Revoke";

  const authorizeDevice = (): Promise<void> =>
    decideDevice
      .mutateAsync({ id, decision: "authorize" })
      .then(() => showSuccess("Device authorized"), showError);

  const revokeDevice = (): Promise<boolean> =>
    runConfirmed({
      title: `${revokeLabel} ${subject}?`,
      message: isPending
        ? "It can't open Hourlay, and can ask again."
        : "It is signed out, and has to ask again to get in.",
      confirmLabel: revokeLabel,
      run: () => decideDevice.mutateAsync({ id, decision: "revoke" }),
      successMessage: isPending ? "Request declined" : "Device revoked",
    });

  const menuAction =
    state === "authorized"
      ? { label: "Revoke", destructive: true, onPress: revokeDevice }
      : { label: "Authorize", onPress: authorizeDevice };

  return (
    <>
      <Row
        title={userName}
        subtitle={describeDevice(device)}
        subtitleLineLimit={0}
        leading={<Avatar id={device.userId} name={userName} />}
        badge={isCurrent && <Badge tone="primary" label="This device" />}
        trailing={
          !isPending &&
          !isCurrent && <RowMenu label={`Actions for ${subject}`} actions={[menuAction]} />
        }
      />
      {isPending && (
        <Stack direction="row" gap={10} style={styles.decisions}>
          <Button
            compact
            variant="danger"
            label="Decline"
            accessibilityLabel={`Decline ${subject}`}
            disabled={decideDevice.isPending}
            onPress={revokeDevice}
            style={styles.decision}
          />
          <Button
            compact
            label="Authorize"
            accessibilityLabel={`Authorize ${subject}`}
            disabled={decideDevice.isPending}
            onPress={authorizeDevice}
            style={styles.decision}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  decisions: { paddingHorizontal: spacing.lg, paddingTop: 2, paddingBottom: spacing.lg },
  decision: { flex: 1 },
});
