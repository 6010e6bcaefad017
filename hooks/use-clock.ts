import { useSyncExternalStore } from "react";

import { getToday, getWeekStart } from "@/libs/calendar";

import { useCurrentUser } from "./use-current-user";

// Under a second, so that a late tick never makes the stopwatch skip a second.
const TICK_INTERVAL_MS = 500;

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The whole units since `startedAt`. The component renders again only when that number changes. */
export function useElapsedUnits(startedAt: number | undefined, unitMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    startedAt === undefined ? 0 : Math.max(Math.floor((Date.now() - startedAt) / unitMs), 0),
  );
}

/** The phone's date, which follows midnight while a screen stays open. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToTicks, getToday);
}

export function useCurrentWeekStart(): string {
  return getWeekStart(useToday(), useCurrentUser().organization.weekStartDay);
}
