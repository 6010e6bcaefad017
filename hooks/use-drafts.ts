import { useAtomValue } from "jotai";
import { useMemo } from "react";

import type { Expense, ExpenseUpdate, TimeEntry, TimeEntryUpdate } from "@/api/generated/types.gen";
import type { DraftResource } from "@/state/queue";
import type { DraftChange } from "@/sync/draft-queue";
import { createQueuedDraftsAtom, type QueuedDraft } from "@/sync/queued-drafts";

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
  /**
   * Call it after a change of approval state. Data that was fetched before a write shows that
   * write's record, which would otherwise stay a draft.
   */
  updateSyncedRecords(
    isChanged: (record: RecordOf<T>) => boolean,
    changes: Partial<RecordOf<T>>,
  ): void;
}

export function useDraftActions<T extends DraftResource>(resource: T): DraftActions<T> {
  const { getDraftQueue } = useSessionManager();
  return useMemo(
    () => ({
      save: (change) => getDraftQueue().save(resource, change),
      remove: (record) => getDraftQueue().remove(resource, record),
      waitUntilSynced: (recordIds) => getDraftQueue().waitUntilSynced(resource, recordIds),
      updateSyncedRecords: (isChanged, changes) =>
        getDraftQueue().updateSyncedRecords(resource, (record) =>
          isChanged(record as RecordOf<T>) ? { ...record, ...changes } : record,
        ),
    }),
    [getDraftQueue, resource],
  );
}

/** The drafts to apply to a query's data. With `Infinity` for its `dataUpdatedAt`, the unsent ones. */
export function useQueuedDrafts<T extends DraftResource>(
  resource: T,
  dataUpdatedAt: number,
): QueuedDraft<InputOf<T>, RecordOf<T>>[] {
  const draftsAtom = useMemo(
    () => createQueuedDraftsAtom(resource, dataUpdatedAt),
    [resource, dataUpdatedAt],
  );
  // `useDraftActions` accepts only these types for `resource`.
  return useAtomValue(draftsAtom) as QueuedDraft<InputOf<T>, RecordOf<T>>[];
}
