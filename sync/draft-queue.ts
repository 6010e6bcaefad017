import type { LocalFile } from "@/adapters/device-types";
import { ApiError, createOfflineError } from "@/api/errors";
import {
  queuedWritesAtom,
  type DraftRecord,
  type DraftResource,
  type QueuedWrite,
  type WriteAction,
} from "@/state/queue";

import type { QueueContext } from "./queue-context";
import { openReceiptQueue } from "./receipt-queue";
import { openWriteLog, type WriteLog } from "./write-log";
import {
  createWriteReplay,
  removeUnusedReceipts,
  removeWrite,
  type ReplayListener,
} from "./write-replay";

const NEW_WRITE_STATE = { isAwaitingReceipts: false, rejectionCode: null };

export interface DraftChange<TInput = object, TRecord = DraftRecord> {
  /** The request body without the id. */
  input: TInput;
  /** The record as screens show it until the server has it. */
  record: TRecord;
  /** The record that is being edited, or null for a new one. */
  previous: TRecord | null;
}

/** The only way in which drafts and receipts reach the server, online or not. */
export interface DraftQueue {
  /** Resolves once the change is persisted on the device. */
  save(resource: DraftResource, change: DraftChange): Promise<void>;
  remove(resource: DraftResource, record: DraftRecord): Promise<void>;
  /** A later `save` waits for it, so a form may name `key` at once. */
  addReceipt(key: string, file: LocalFile): Promise<void>;
  retryRejected(write: QueuedWrite): Promise<void>;
  discardRejected(write: QueuedWrite): Promise<void>;
  /** Sends what can be sent. Resolves to the failure that left something waiting, or to null. */
  flush(): Promise<unknown>;
  /** Rejects when a write to one of the records is refused or cannot be sent now. */
  waitUntilSynced(resource: DraftResource, recordIds?: readonly string[]): Promise<void>;
  updateSyncedRecords: WriteLog["updateSyncedRecords"];
}

export async function openDraftQueue(
  context: QueueContext,
  listener: ReplayListener,
): Promise<DraftQueue> {
  const { store } = context;
  const log = await openWriteLog(context);
  const receipts = await openReceiptQueue(context, () => void replay.run());
  const replay = createWriteReplay({ context, log, receipts, listener });
  // What remains of forms that were closed without saving.
  await removeUnusedReceipts(log, receipts, receipts.getKeys());
  let lastChange: Promise<unknown> = Promise.resolve();

  /** Applies changes one after another, because each depends on the writes before it. */
  async function applyChange(change: () => Promise<void>): Promise<void> {
    const result = lastChange.then(change);
    lastChange = result.catch(() => undefined);
    try {
      await result;
    } catch (cause) {
      throw new ApiError({ code: "device_storage_full", message: "A local write failed.", cause });
    }
    void flush();
  }

  async function appendSave(resource: DraftResource, change: DraftChange): Promise<void> {
    const lastWrite = log.findLastWrite(change.record.id);
    if (isRepeatedCreate(change, lastWrite)) return;
    const action = chooseSaveAction(change, lastWrite);
    await log.append({ ...change, ...NEW_WRITE_STATE, resource, action });
  }

  async function flush(): Promise<unknown> {
    const [writeFailure, uploadFailure] = await Promise.all([replay.run(), receipts.run()]);
    // Sending a write can restart an upload, and a finished upload releases its write.
    return writeFailure ?? uploadFailure ?? (await receipts.run()) ?? (await replay.run());
  }

  async function waitUntilSynced(
    resource: DraftResource,
    recordIds?: readonly string[],
  ): Promise<void> {
    const getWrites = (): QueuedWrite[] =>
      log
        .getWrites()
        .filter((write) => write.resource === resource)
        .filter((write) => recordIds?.includes(write.record.id) ?? true);
    if (getWrites().length === 0) return;
    let unsubscribe = (): void => undefined;
    const synced = new Promise<null>((resolve) => {
      unsubscribe = store.sub(queuedWritesAtom, () => getWrites().length === 0 && resolve(null));
    });
    const failure = await Promise.race([synced, flush()]);
    unsubscribe();
    const [unsentWrite] = getWrites();
    if (unsentWrite === undefined) return;
    if (unsentWrite.rejectionCode === null) throw failure ?? createOfflineError();
    const message = `The queued write to ${unsentWrite.record.id} was rejected.`;
    throw new ApiError({ code: unsentWrite.rejectionCode, message });
  }

  return {
    save: (resource, change) => applyChange(() => appendSave(resource, change)),
    remove: (resource, record) =>
      applyChange(() => {
        const change = { input: null, record, previous: record };
        return log.append({ ...change, ...NEW_WRITE_STATE, resource, action: "delete" });
      }),
    addReceipt: (key, file) => applyChange(() => receipts.add(key, file)),
    retryRejected: (write) => applyChange(() => log.append({ ...write, ...NEW_WRITE_STATE })),
    discardRejected: (write) => applyChange(() => removeWrite(log, receipts, write)),
    flush,
    waitUntilSynced,
    updateSyncedRecords: log.updateSyncedRecords,
  };
}

/** Whether Save was tapped twice on a new record. */
function isRepeatedCreate(change: DraftChange, lastWrite: QueuedWrite | undefined): boolean {
  return (
    change.previous === null &&
    lastWrite?.rejectionCode === null &&
    JSON.stringify(lastWrite.input) === JSON.stringify(change.input)
  );
}

function chooseSaveAction(change: DraftChange, lastWrite: QueuedWrite | undefined): WriteAction {
  if (lastWrite?.action === "delete") return "upsert";
  return lastWrite === undefined && change.previous === null ? "create" : "update";
}
