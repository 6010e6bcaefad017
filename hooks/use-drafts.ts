import { useAtomValue } from "jotai";
import { useMemo } from "react";

import type { Expense, ExpenseUpdate, TimeEntry, TimeEntryUpdate } from "@/api/generated/types.gen";
import {
  localReceiptsAtom,
  queuedWritesAtom,
  syncedWritesAtom,
  type DraftResource,
} from "@/state/queue";
import type { DraftChange } from "@/sync/draft-queue";
import { buildQueuedDrafts, type QueuedDraft } from "@/sync/queued-drafts";
import { getReceiptKeys } from "@/sync/send-write";

import { useSessionManager } from "./use-session-manager";

interface DraftTypes {
  expenses: { input: ExpenseUpdate; record: Expense };
  time: { input: TimeEntryUpdate; record: TimeEntry };
}

type InputOf<T extends DraftResource> = DraftTypes[T]["input"];
type RecordOf<T extends DraftResource> = DraftTypes[T]["record"];

interface DraftActions<T extends DraftResource> {
  /** Resolves once the change is persisted on the device. */
  save(change: DraftChange<InputOf<T>, RecordOf<T>>): Promise<void>;
  remove(record: RecordOf<T>): Promise<void>;
  /** Resolves when the server has the records' writes and receipts. Without ids, those of all. */
  waitUntilSynced(recordIds?: readonly string[]): Promise<void>;
}

export function useDraftActions<T extends DraftResource>(resource: T): DraftActions<T> {
  const { getDraftQueue } = useSessionManager();
  return useMemo(
    () => ({
      save: (change) => getDraftQueue().save(resource, change),
      remove: (record) => getDraftQueue().remove(resource, record),
      waitUntilSynced: (recordIds) => getDraftQueue().waitUntilSynced(resource, recordIds),
    }),
    [getDraftQueue, resource],
  );
}

/** The drafts to apply to a query's data. `dataUpdatedAt` is that query's. */
export function useQueuedDrafts<T extends DraftResource>(
  resource: T,
  dataUpdatedAt: number,
): QueuedDraft<InputOf<T>, RecordOf<T>>[] {
  const queuedWrites = useAtomValue(queuedWritesAtom);
  const syncedWrites = useAtomValue(syncedWritesAtom);
  const localReceipts = useAtomValue(localReceiptsAtom);
  return useMemo(() => {
    const unseenWrites = syncedWrites.filter((write) => write.syncedAt >= dataUpdatedAt);
    const drafts = buildQueuedDrafts(
      [...unseenWrites, ...queuedWrites].filter((write) => write.resource === resource),
      (write) => getReceiptKeys(write).some((key) => localReceipts.has(key)),
    );
    // `useDraftActions` accepts only these types for `resource`.
    return drafts as QueuedDraft<InputOf<T>, RecordOf<T>>[];
  }, [resource, dataUpdatedAt, queuedWrites, syncedWrites, localReceipts]);
}
