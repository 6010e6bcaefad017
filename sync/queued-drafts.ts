import { atom, type Atom } from "jotai";
import { selectAtom } from "jotai/utils";

import {
  localReceiptsAtom,
  queuedWritesAtom,
  syncedWritesAtom,
  type DraftRecord,
  type DraftResource,
  type LocalReceipt,
  type QueuedWrite,
} from "@/state/queue";

import { getReceiptKeys } from "./send-write";

export type QueuedDraftStatus = "queued" | "pendingUpload" | "rejected";

/** The net effect of the writes to one record that a query's data does not contain yet. */
export interface QueuedDraft<TInput = object, TRecord = DraftRecord> {
  id: string;
  /** Null when the record is deleted. */
  record: TRecord | null;
  input: TInput | null;
  /** The record as the query's data has it. Null when it is new. */
  previous: TRecord | null;
  status: QueuedDraftStatus;
  rejectionCode: string | null;
}

/**
 * The drafts to apply to data that was fetched at `dataUpdatedAt`. The value keeps its identity when
 * a write is merely acknowledged, so that a long replay does not render every list once per write.
 */
export function createQueuedDraftsAtom(
  resource: DraftResource,
  dataUpdatedAt: number,
): Atom<QueuedDraft[]> {
  const draftsAtom = atom((get) => {
    const unseenWrites = get(syncedWritesAtom).filter((write) => write.syncedAt >= dataUpdatedAt);
    const writes = [...unseenWrites, ...get(queuedWritesAtom)];
    return buildQueuedDrafts(
      writes.filter((write) => write.resource === resource),
      get(localReceiptsAtom),
    );
  });
  return selectAtom(draftsAtom, (drafts) => drafts, areDraftsEqual);
}

function buildQueuedDrafts(
  writes: QueuedWrite[],
  localReceipts: ReadonlyMap<string, LocalReceipt>,
): QueuedDraft[] {
  const draftsById = new Map<string, QueuedDraft>();
  for (const write of writes) {
    const { record, input, rejectionCode } = write;
    const isDeleted = write.action === "delete" && rejectionCode === null;
    const hasLocalReceipt = getReceiptKeys(write).some((key) => localReceipts.has(key));
    const waitingStatus = hasLocalReceipt ? "pendingUpload" : "queued";
    draftsById.set(record.id, {
      id: record.id,
      record: isDeleted ? null : record,
      input,
      previous: (draftsById.get(record.id) ?? write).previous,
      status: rejectionCode === null ? waitingStatus : "rejected",
      rejectionCode,
    });
  }
  return [...draftsById.values()];
}

function areDraftsEqual(left: QueuedDraft[], right: QueuedDraft[]): boolean {
  const fields = ["id", "record", "input", "previous", "status", "rejectionCode"] as const;
  return (
    left.length === right.length &&
    left.every((draft, index) => fields.every((field) => draft[field] === right[index]?.[field]))
  );
}

/** Returns the drafts, newest first, followed by the `records` that no draft edits or deletes. */
export function applyQueuedDrafts<TRecord extends DraftRecord>(
  records: readonly TRecord[],
  drafts: readonly QueuedDraft<unknown, TRecord>[],
): TRecord[] {
  const draftIds = new Set(drafts.map((draft) => draft.id));
  const draftRecords = drafts.map((draft) => draft.record).filter((record) => record !== null);
  return [...draftRecords.reverse(), ...records.filter((record) => !draftIds.has(record.id))];
}
