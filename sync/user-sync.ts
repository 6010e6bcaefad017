import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query";

import { resetQueuesAtom } from "@/state/queue";

import { restoreCache, startCachePersistence } from "./cache-persistence";
import { openDraftQueue, type DraftQueue } from "./draft-queue";
import { startLiveUpdates, type OpenSocket } from "./live-updates";
import type { QueueContext } from "./queue-context";
import { createRefetchScheduler, type ScheduleRefetch } from "./refetch-scheduler";
import { cancelRefetches, resourceSchema, type Resource } from "./resources";

interface UserSyncOptions extends QueueContext {
  apiUrl: string;
  queryClient: QueryClient;
  openSocket: OpenSocket;
  getAccessToken: () => string | null;
}

/** Keeps one user's cache and drafts in step with the server, until `options.signal` is aborted. */
export async function startUserSync(options: UserSyncOptions): Promise<DraftQueue> {
  const { userId, storage, queryClient, store, signal } = options;
  signal.addEventListener("abort", () => store.set(resetQueuesAtom));
  const scheduleAnyRefetch = createRefetchScheduler(queryClient, signal);
  // Screens already show the writes of a replay, so their resources are refetched once, at its end.
  const replayedResources = new Set<Resource>();
  const scheduleRefetch: ScheduleRefetch = (resources) =>
    scheduleAnyRefetch(resources.filter((resource) => !replayedResources.has(resource)));
  await restoreCache(queryClient, storage, userId);
  const draftQueue = await openDraftQueue(options, {
    onWriteSynced(resource) {
      replayedResources.add(resource);
      void cancelRefetches(queryClient, resource);
    },
    onReplayEnd() {
      scheduleAnyRefetch([...replayedResources]);
      replayedResources.clear();
    },
  });
  if (signal.aborted) return draftQueue;
  startCachePersistence(queryClient, storage, userId, signal);
  let stopLiveUpdates: (() => void) | null = null;

  function handleConnectivityChange(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = null;
    if (!onlineManager.isOnline()) return;
    void draftQueue.flush();
    if (focusManager.isFocused()) {
      stopLiveUpdates = startLiveUpdates({ ...options, scheduleRefetch });
    }
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(handleConnectivityChange);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) scheduleRefetch(resourceSchema.options);
    handleConnectivityChange();
  });
  signal.addEventListener("abort", () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    stopLiveUpdates?.();
  });
  handleConnectivityChange();
  return draftQueue;
}
