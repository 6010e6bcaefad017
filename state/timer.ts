import { atom } from "jotai";

import type { Work } from "@/libs/time-entries";

export interface Timer {
  /** In milliseconds since the epoch. */
  startedAt: number;
  work: Work;
  /** By date. Stored before the entries are queued, so that repeating a stop doubles nothing. */
  entryIds: Record<string, string>;
}

/** By user id. A user is absent until their stored timer has been read. */
export const timersAtom = atom<Record<string, Timer | null>>({});

/** The latest change to a timer, which the next one waits for. */
export const lastTimerChangeAtom = atom<{ completion: Promise<unknown> }>({
  completion: Promise.resolve(),
});
