import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { Banner, ProgressBar, Stack, useDebouncedValue } from "@/components/ui";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSessionManager } from "@/hooks/use-session-manager";
import { formatCount, formatInteger } from "@/libs/number-format";
import {
  completedWriteCountAtom,
  isReplayDelayedAtom,
  rejectedWritesAtom,
  waitingWritesAtom,
} from "@/state/queue";
import { spacing, useTheme } from "@/theme";

/** Says what is waiting to be sent and what needs attention. Draws nothing when all is in sync. */
export function SyncBanner(): ReactNode {
  return (
    <>
      <QueueBanner />
      <RejectionBanner />
    </>
  );
}

function QueueBanner(): ReactNode {
  const { colors } = useTheme();
  const { getDraftQueue } = useSessionManager();
  const isOnline = useIsOnline();
  const isDelayed = useAtomValue(isReplayDelayedAtom);
  const completedCount = useAtomValue(completedWriteCountAtom);
  const waitingCount = useAtomValue(waitingWritesAtom).length;
  // An ordinary save is sent before this turns true, so it does not flash a banner.
  const isBacklogVisible = useDebouncedValue(waitingCount > 0);
  const drafts = formatCount(waitingCount, "draft");

  if (!isOnline) {
    const detail = waitingCount > 0 ? `${drafts} will sync later.` : "New drafts will sync later.";
    return <Banner icon="cloud-off" message={`You're offline. ${detail}`} />;
  }
  if (waitingCount === 0 || !isBacklogVisible) return null;
  if (isDelayed) {
    const action = { label: "Retry", onPress: () => void getDraftQueue().flush() };
    return (
      <Banner
        icon="cloud-off"
        message={`Can't sync right now. ${drafts} will sync later.`}
        action={action}
      />
    );
  }
  const totalCount = completedCount + waitingCount;
  if (totalCount === 1) {
    return <Banner tone="primary" icon="refresh-cw" message="Syncing 1 draft…" />;
  }
  const message = `Syncing drafts: ${formatInteger(completedCount)} of ${formatInteger(totalCount)} done`;
  return (
    <Stack gap={spacing.sm}>
      <Banner tone="primary" icon="refresh-cw" message={message} />
      <ProgressBar
        label="Sync progress"
        segments={[{ fraction: completedCount / totalCount, color: colors.primary }]}
      />
    </Stack>
  );
}

function RejectionBanner(): ReactNode {
  const rejectedCount = useAtomValue(rejectedWritesAtom).length;
  if (rejectedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`${formatCount(rejectedCount, "draft needs", "drafts need")} attention.`}
      action={{ label: "Review", onPress: () => router.push("/needs-attention") }}
    />
  );
}
