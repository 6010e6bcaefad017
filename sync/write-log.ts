import {
  completedWriteCountAtom,
  isReplayDelayedAtom,
  queuedWritesAtom,
  syncedWritesAtom,
  waitingWritesAtom,
  type DraftRecord,
  type DraftResource,
  type QueuedWrite,
  type SyncedWrite,
} from "@/state/queue";

import type { QueueContext } from "./queue-context";
import { createStoredCollection } from "./stored-data";

const MAX_SYNCED_WRITE_COUNT = 1_000;

/** The queued writes of one user. Every change reaches storage before it reaches the atoms. */
export interface WriteLog {
  getWrites(): QueuedWrite[];
  /** The newest queued or recently acknowledged write to a record. */
  findLastWrite(recordId: string): QueuedWrite | undefined;
  append(write: Omit<QueuedWrite, "sequence">): Promise<void>;
  replace(write: QueuedWrite): Promise<void>;
  remove(write: QueuedWrite): Promise<void>;
  markSynced(write: QueuedWrite): void;
  /** Replaces the record of each acknowledged write to `resource` with the result of `update`. */
  updateSyncedRecords(resource: DraftResource, update: (record: DraftRecord) => DraftRecord): void;
}

export async function openWriteLog(context: QueueContext): Promise<WriteLog> {
  const { userId, storage, store, signal } = context;
  const collection = createStoredCollection<QueuedWrite>(storage, `writes/${userId}/`);
  let writes = (await collection.loadAll()).sort((left, right) => left.sequence - right.sequence);
  let syncedWrites: SyncedWrite[] = [];
  let lastSequence = writes.at(-1)?.sequence ?? 0;

  function setWrites(nextWrites: QueuedWrite[]): void {
    const removedCount = Math.max(0, writes.length - nextWrites.length);
    writes = nextWrites;
    if (signal.aborted) return;
    store.set(syncedWritesAtom, syncedWrites);
    store.set(queuedWritesAtom, writes);
    const isIdle = store.get(waitingWritesAtom).length === 0;
    if (removedCount > 0) store.set(isReplayDelayedAtom, false);
    store.set(completedWriteCountAtom, (count) => (isIdle ? 0 : count + removedCount));
  }

  setWrites(writes);

  return {
    getWrites: () => writes,
    findLastWrite: (recordId) =>
      [...syncedWrites, ...writes].filter((write) => write.record.id === recordId).at(-1),
    async append(newWrite) {
      // Starting from the clock keeps clear of the keys of writes that could not be loaded.
      lastSequence = Math.max(lastSequence + 1, Date.now());
      const write = { ...newWrite, sequence: lastSequence };
      await collection.save(write.sequence, write);
      setWrites([...writes, write]);
    },
    async replace(write) {
      await collection.save(write.sequence, write);
      setWrites(writes.map((other) => (other.sequence === write.sequence ? write : other)));
    },
    async remove(write) {
      await collection.remove(write.sequence);
      setWrites(writes.filter((other) => other.sequence !== write.sequence));
    },
    markSynced(write) {
      const syncedWrite = { ...write, rejectionCode: null, syncedAt: Date.now() };
      syncedWrites = [...syncedWrites, syncedWrite].slice(-MAX_SYNCED_WRITE_COUNT);
    },
    updateSyncedRecords(resource, update) {
      syncedWrites = syncedWrites.map((write) =>
        write.resource === resource ? { ...write, record: update(write.record) } : write,
      );
      if (!signal.aborted) store.set(syncedWritesAtom, syncedWrites);
    },
  };
}
