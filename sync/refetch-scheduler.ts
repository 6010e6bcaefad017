import type { QueryClient } from "@tanstack/react-query";

import { invalidateResources, type Resource } from "./resources";

const DEBOUNCE_MS = 200;
const MAX_DELAY_MS = 1_500;

export type ScheduleRefetch = (resources: readonly Resource[]) => void;

/** Coalesces changes: refetches when they pause, and at least every `MAX_DELAY_MS` during a burst. */
export function createRefetchScheduler(
  queryClient: QueryClient,
  signal: AbortSignal,
): ScheduleRefetch {
  const changedResources = new Set<Resource>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
  }

  function refetchChangedResources(): void {
    clearTimers();
    void invalidateResources(queryClient, [...changedResources]);
    changedResources.clear();
  }

  signal.addEventListener("abort", clearTimers);

  return (resources) => {
    if (signal.aborted || resources.length === 0) return;
    resources.forEach((resource) => changedResources.add(resource));
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(refetchChangedResources, DEBOUNCE_MS);
    maxDelayTimer ??= setTimeout(refetchChangedResources, MAX_DELAY_MS);
  };
}
