import { atom } from "jotai";

export type DraftResource = "expenses" | "time";

export interface DraftRecord {
  id: string;
}

/** "upsert" is a create followed by an update, for a record that may or may not exist. */
export type WriteAction = "create" | "update" | "upsert" | "delete";

export interface QueuedWrite {
  /** The position in the queue, and the write's storage key. */
  sequence: number;
  resource: DraftResource;
  action: WriteAction;
  /** The complete request body without the id. Null for a delete. */
  input: object | null;
  /** The record as screens show it after this write, or the record that is deleted. */
  record: DraftRecord;
  /** The record before this write. Null for a new one. */
  previous: DraftRecord | null;
  /** The server has everything in `input` except receipts that were not uploaded yet. */
  isAwaitingReceipts: boolean;
  rejectionCode: string | null;
}

export interface SyncedWrite extends QueuedWrite {
  syncedAt: number;
}

/** A receipt that stays on this device until the server has attached it to its expense. */
export interface LocalReceipt {
  key: string;
  fileName: string;
  mimeType: string;
  /** Resolved at every launch. Null when the file has disappeared. */
  uri: string | null;
  isUploaded: boolean;
  rejectionCode: string | null;
}

/** In replay order, rejected writes included. */
export const queuedWritesAtom = atom<QueuedWrite[]>([]);

/** Recently acknowledged writes, which queries that were fetched earlier do not contain yet. */
export const syncedWritesAtom = atom<SyncedWrite[]>([]);

/** How many writes were completed since the queue last had nothing to send. */
export const completedWriteCountAtom = atom(0);

export const localReceiptsAtom = atom<ReadonlyMap<string, LocalReceipt>>(new Map());

/** Whether the last attempt to send writes failed, so that the queue is waiting to try again. */
export const isReplayDelayedAtom = atom(false);

const latestWritesAtom = atom((get) => [
  ...new Map(get(queuedWritesAtom).map((write) => [write.record.id, write])).values(),
]);

/** What "Needs attention" lists. A later write to the same record replaces a rejected one. */
export const rejectedWritesAtom = atom((get) =>
  get(latestWritesAtom).filter((write) => write.rejectionCode !== null),
);

/** The last write of each record that is still to be sent. */
export const waitingWritesAtom = atom((get) =>
  get(latestWritesAtom).filter((write) => write.rejectionCode === null),
);

/** Forgets the queues of the user whose session ends. Their stored data stays. */
export const resetQueuesAtom = atom(null, (_get, set) => {
  set(queuedWritesAtom, []);
  set(syncedWritesAtom, []);
  set(localReceiptsAtom, new Map());
  set(completedWriteCountAtom, 0);
  set(isReplayDelayedAtom, false);
});
