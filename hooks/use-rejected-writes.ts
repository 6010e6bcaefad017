import { useAtomValue } from "jotai";

import { rejectedWritesAtom, type QueuedWrite } from "@/state/queue";
import type { DraftQueue } from "@/sync/draft-queue";

import { useSessionManager } from "./use-session-manager";

export function useRejectedWrites(): QueuedWrite[] {
  return useAtomValue(rejectedWritesAtom);
}

export function useRejectedWriteActions(): Pick<DraftQueue, "retryRejected" | "discardRejected"> {
  const { getDraftQueue } = useSessionManager();
  return {
    retryRejected: (write) => getDraftQueue().retryRejected(write),
    discardRejected: (write) => getDraftQueue().discardRejected(write),
  };
}
