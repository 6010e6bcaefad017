import { useAtomValue, useStore } from "jotai";
import { useEffect, useMemo } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { sumMinutes, type DayMinutes, type Work } from "@/libs/time-entries";
import {
  exceedsDailyLimit,
  isLongTimer,
  MILLISECONDS_PER_MINUTE,
  splitAtMidnight,
  splitStoppedTimer,
} from "@/libs/timer";
import { timersAtom, type Timer } from "@/state/timer";
import { openTimerStore, type SaveTimer, type TimerStore } from "@/sync/timer-store";

import { useElapsedUnits } from "./use-clock";
import { useCurrentUser } from "./use-current-user";
import { useSaveTimeEntry } from "./use-save-time-entry";
import { useHomeEntries } from "./use-time-entries";

// A repeated tap on Start arrives within this time, and must not log a minute.
const REPEATED_TAP_INTERVAL_MS = 1000;

function useTimerStore(): TimerStore {
  const store = useStore();
  const { storage } = useAdapters();
  const userId = useCurrentUser().user.id;
  return useMemo(() => openTimerStore(store, storage, userId), [store, storage, userId]);
}

/** Null when no timer runs, and undefined until the stored one has been read. */
export function useRunningTimer(): Timer | null | undefined {
  const timerStore = useTimerStore();
  const userId = useCurrentUser().user.id;
  useEffect(() => void timerStore.restoreTimer(), [timerStore]);
  return useAtomValue(timersAtom)[userId];
}

/** The running timer's whole minutes by date, for totals. It changes once a minute. */
export function useRunningMinutes(): DayMinutes[] {
  const startedAt = useRunningTimer()?.startedAt;
  const elapsedMinutes = useElapsedUnits(startedAt, MILLISECONDS_PER_MINUTE);
  return startedAt === undefined ? [] : splitAtMidnight(startedAt, elapsedMinutes);
}

/** With `needsReview`, the timer is unchanged and still runs. */
export type TimerOutcome = { needsReview: boolean; savedMinutes: number };

interface TimerActions {
  /** Stops the running timer first. */
  startTimer(work: Work): Promise<TimerOutcome>;
  stopTimer(): Promise<TimerOutcome>;
  /** Stops the timer with the durations that the user confirmed. None discards it. */
  finishTimer(days: DayMinutes[]): Promise<void>;
  changeTimerWork(work: Work): Promise<void>;
}

const NOTHING_SAVED: TimerOutcome = { needsReview: false, savedMinutes: 0 };

export function useTimerActions(): TimerActions {
  const { changeTimer } = useTimerStore();
  const { device } = useAdapters();
  const saveTimeEntry = useSaveTimeEntry();
  const { entries, rejectedIds } = useHomeEntries();

  async function saveEntries(
    timer: Timer,
    days: DayMinutes[],
    saveTimer: SaveTimer,
  ): Promise<void> {
    const newEntries = days.map((day) => ({
      ...timer.work,
      ...day,
      id: timer.entryIds[day.date] ?? device.generateId(),
    }));
    const entryIds = Object.fromEntries(newEntries.map(({ date, id }) => [date, id]));
    await saveTimer({ ...timer, entryIds });
    for (const entry of newEntries) await saveTimeEntry(entry);
    await saveTimer(null);
  }

  async function stopIfValid(timer: Timer | null, saveTimer: SaveTimer): Promise<TimerOutcome> {
    if (!timer) return NOTHING_SAVED;
    const days = splitStoppedTimer(timer.startedAt, Date.now());
    const acceptedEntries = entries.filter(({ id }) => !rejectedIds.has(id));
    if (isLongTimer(days) || exceedsDailyLimit(days, acceptedEntries)) {
      return { needsReview: true, savedMinutes: 0 };
    }
    await saveEntries(timer, days, saveTimer);
    return { needsReview: false, savedMinutes: sumMinutes(days) };
  }

  return {
    startTimer: (work) =>
      changeTimer(async (timer, saveTimer) => {
        const isJustStarted =
          timer && Math.abs(Date.now() - timer.startedAt) < REPEATED_TAP_INTERVAL_MS;
        const outcome = isJustStarted ? NOTHING_SAVED : await stopIfValid(timer, saveTimer);
        if (!outcome.needsReview) await saveTimer({ startedAt: Date.now(), work, entryIds: {} });
        return outcome;
      }),
    stopTimer: () => changeTimer(stopIfValid),
    finishTimer: (days) =>
      changeTimer(async (timer, saveTimer) => {
        if (timer) await saveEntries(timer, days, saveTimer);
      }),
    changeTimerWork: (work) =>
      changeTimer((timer, saveTimer) => saveTimer(timer && { ...timer, work })),
  };
}
