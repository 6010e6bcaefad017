import type { DraftRecord, QueuedWrite, SyncedWrite } from "@/state/queue";

export type QueuedDraftStatus = "queued" | "pendingUpload" | "rejected" | "synced";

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

/** `writes` are in the order in which they were made. */
export function buildQueuedDrafts(
  writes: (QueuedWrite | SyncedWrite)[],
  hasLocalReceipt: (write: QueuedWrite) => boolean,
): QueuedDraft[] {
  const draftsById = new Map<string, QueuedDraft>();
  for (const write of writes) {
    const { record, input, rejectionCode } = write;
    const isDeleted = write.action === "delete" && rejectionCode === null;
    draftsById.set(record.id, {
      id: record.id,
      record: isDeleted ? null : record,
      input,
      previous: (draftsById.get(record.id) ?? write).previous,
      status: getDraftStatus(write, hasLocalReceipt(write)),
      rejectionCode,
    });
  }
  return [...draftsById.values()];
}

function getDraftStatus(write: QueuedWrite, hasLocalReceipt: boolean): QueuedDraftStatus {
  if ("syncedAt" in write) return "synced";
  if (write.rejectionCode !== null) return "rejected";
  return hasLocalReceipt ? "pendingUpload" : "queued";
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
