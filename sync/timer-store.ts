import type { StorageAdapter } from "@/adapters/device-types";
import type { Store } from "@/state/store";
import { lastTimerChangeAtom, timersAtom, type Timer } from "@/state/timer";

import { parseStoredData, serializeStoredData } from "./stored-data";

export type SaveTimer = (timer: Timer | null) => Promise<void>;

export interface TimerStore {
  /** Reads the stored timer into `timersAtom`, unless it is there. */
  restoreTimer(): Promise<void>;
  /** Runs `change` with the stored timer, after all earlier changes, so that taps cannot overlap. */
  changeTimer<Result>(
    change: (timer: Timer | null, saveTimer: SaveTimer) => Promise<Result>,
  ): Promise<Result>;
}

export function openTimerStore(store: Store, storage: StorageAdapter, userId: string): TimerStore {
  const storageKey = `timer:${userId}`;

  function publishTimer(timer: Timer | null): void {
    store.set(timersAtom, (timers) => ({ ...timers, [userId]: timer }));
  }

  async function loadTimer(): Promise<Timer | null> {
    const loadedTimer = store.get(timersAtom)[userId];
    if (loadedTimer !== undefined) return loadedTimer;
    const timer = parseStoredData<Timer>(await storage.getItem(storageKey));
    publishTimer(timer);
    return timer;
  }

  async function saveTimer(timer: Timer | null): Promise<void> {
    if (timer) await storage.setItem(storageKey, serializeStoredData(timer));
    else await storage.removeItem(storageKey);
    publishTimer(timer);
  }

  const changeTimer: TimerStore["changeTimer"] = (change) => {
    const { completion } = store.get(lastTimerChangeAtom);
    const result = completion.then(async () => change(await loadTimer(), saveTimer));
    store.set(lastTimerChangeAtom, { completion: Promise.allSettled([result]) });
    return result;
  };

  return { changeTimer, restoreTimer: () => changeTimer(async () => undefined) };
}
