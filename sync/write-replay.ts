import { isReplayDelayedAtom, type DraftResource, type QueuedWrite } from "@/state/queue";

import { isRejection } from "./failure-policy";
import type { QueueContext } from "./queue-context";
import { createQueueRunner, type QueueJob, type QueueRunner } from "./queue-runner";
import { isUploadPending, type ReceiptQueue } from "./receipt-queue";
import { getReceiptKeys, sendWrite } from "./send-write";
import type { WriteLog } from "./write-log";

export interface ReplayListener {
  onWriteSynced(resource: DraftResource): void;
  /** Nothing more can be sent for now. */
  onReplayEnd(): void;
}

interface WriteReplayOptions {
  context: QueueContext;
  log: WriteLog;
  receipts: ReceiptQueue;
  listener: ReplayListener;
}

/** Sends the queued writes in order. A write that cannot be sent delays only its own record. */
export function createWriteReplay(options: WriteReplayOptions): QueueRunner {
  const { context, log, receipts, listener } = options;

  function isOnHold(write: QueuedWrite): boolean {
    const hasPendingUpload = getReceiptKeys(write).some((key) =>
      isUploadPending(receipts.get(key)),
    );
    // Attaching a receipt later is an update, so a role that may only add has to wait for uploads.
    const waitsForUploads = write.isAwaitingReceipts || !context.canUpdateExpenses();
    return write.rejectionCode !== null || (waitsForUploads && hasPendingUpload);
  }

  function findNextJob(failedRecordIds: ReadonlySet<string>): QueueJob | null {
    const heldWrites = new Map<string, QueuedWrite>();
    for (const write of log.getWrites()) {
      const { id } = write.record;
      if (failedRecordIds.has(id)) continue;
      const heldWrite = heldWrites.get(id);
      if (heldWrite) return { id, execute: () => supersedeWrite(heldWrite, write) };
      if (!isOnHold(write)) return { id, execute: () => replayWrite(write) };
      heldWrites.set(id, write);
    }
    return null;
  }

  /** Every write holds the record's complete state, so `successor` makes `heldWrite` redundant. */
  async function supersedeWrite(heldWrite: QueuedWrite, successor: QueuedWrite): Promise<void> {
    const mayBeAbsent =
      ["create", "upsert"].includes(heldWrite.action) || heldWrite.rejectionCode === "not_found";
    const action = mayBeAbsent && successor.action !== "delete" ? "upsert" : successor.action;
    await log.replace({ ...successor, action, previous: heldWrite.previous });
    await removeWrite(log, receipts, heldWrite);
  }

  async function replayWrite(write: QueuedWrite): Promise<void> {
    let withheldKeys: string[];
    try {
      withheldKeys = await sendWrite(context, receipts, write);
    } catch (error) {
      if (!isRejection(error)) throw error;
      await log.replace({ ...write, rejectionCode: error.code });
      return;
    }
    log.markSynced(write);
    if (withheldKeys.length === 0) await removeWrite(log, receipts, write);
    else await holdForReceipts(write, withheldKeys);
    listener.onWriteSynced(write.resource);
  }

  /** Keeps the write as an update that attaches the receipts, or reports why one was refused. */
  async function holdForReceipts(write: QueuedWrite, withheldKeys: string[]): Promise<void> {
    const rejectionCodes = withheldKeys.map((key) => receipts.get(key)?.rejectionCode ?? null);
    await log.replace({
      ...write,
      action: "update",
      previous: write.record,
      isAwaitingReceipts: true,
      rejectionCode: rejectionCodes.includes(null) ? null : (rejectionCodes[0] ?? null),
    });
  }

  return createQueueRunner({
    findNextJob,
    signal: context.signal,
    onRunEnd: (hasFailed) => {
      context.store.set(isReplayDelayedAtom, hasFailed);
      listener.onReplayEnd();
    },
  });
}

/** Removes `write`, and the local copies of the receipts that only it names. */
export async function removeWrite(
  log: WriteLog,
  receipts: ReceiptQueue,
  write: QueuedWrite,
): Promise<void> {
  await log.remove(write);
  await removeUnusedReceipts(log, receipts, getReceiptKeys(write));
}

export async function removeUnusedReceipts(
  log: WriteLog,
  receipts: ReceiptQueue,
  keys: string[],
): Promise<void> {
  const usedKeys = new Set(log.getWrites().flatMap(getReceiptKeys));
  await receipts.remove(keys.filter((key) => !usedKeys.has(key)));
}
