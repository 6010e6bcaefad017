import type { LocalFile } from "@/adapters/device-types";
import { uploadFile } from "@/api/files";
import { localReceiptsAtom, type LocalReceipt } from "@/state/queue";

import { isRejection } from "./failure-policy";
import type { QueueContext } from "./queue-context";
import { createQueueRunner, type QueueJob, type QueueRunner } from "./queue-runner";
import { createStoredCollection } from "./stored-data";

export interface ReceiptQueue extends QueueRunner {
  /** Copies `file` to durable storage and starts its upload. */
  add(key: string, file: LocalFile): Promise<void>;
  get(key: string): LocalReceipt | undefined;
  getKeys(): string[];
  uploadAgain(keys: string[]): Promise<void>;
  /** Deletes the local copies. Ignores keys that have none. */
  remove(keys: string[]): Promise<void>;
}

export function isUploadPending(receipt: LocalReceipt | undefined): boolean {
  return receipt !== undefined && !receipt.isUploaded && receipt.rejectionCode === null;
}

/** `onUploadSettled` is called when the server has stored or refused a receipt. */
export async function openReceiptQueue(
  { userId, api, storage, files, store, signal }: QueueContext,
  onUploadSettled: () => void,
): Promise<ReceiptQueue> {
  const collection = createStoredCollection<LocalReceipt>(storage, `receipts/${userId}/`);
  const receipts = new Map<string, LocalReceipt>();
  const runner = createQueueRunner({ findNextJob, signal });

  function publishReceipts(): void {
    if (!signal.aborted) store.set(localReceiptsAtom, new Map(receipts));
  }

  async function saveReceipt(receipt: LocalReceipt): Promise<void> {
    await collection.save(receipt.key, { ...receipt, uri: null });
    receipts.set(receipt.key, receipt);
    publishReceipts();
  }

  function findNextJob(failedKeys: ReadonlySet<string>): QueueJob | null {
    const receipt = [...receipts.values()].find(
      (candidate) => isUploadPending(candidate) && !failedKeys.has(candidate.key),
    );
    return receipt ? { id: receipt.key, execute: () => processReceipt(receipt) } : null;
  }

  async function processReceipt(receipt: LocalReceipt): Promise<void> {
    const rejectionCode = await uploadReceipt(receipt);
    if (!receipts.has(receipt.key)) return;
    await saveReceipt({ ...receipt, isUploaded: rejectionCode === null, rejectionCode });
    onUploadSettled();
  }

  /** Resolves to the code of a refusal, or to null once the server has the file. */
  async function uploadReceipt(receipt: LocalReceipt): Promise<string | null> {
    const { key, uri, fileName, mimeType } = receipt;
    if (uri === null) return "file_lost";
    try {
      await uploadFile(api, files, { uri, name: fileName, mimeType }, { key, signal });
      return null;
    } catch (error) {
      if (isRejection(error)) return error.code;
      throw error;
    }
  }

  for (const receipt of await collection.loadAll()) {
    receipts.set(receipt.key, {
      ...receipt,
      uri: await files.getPersistedFileUri(receipt.fileName),
    });
  }
  publishReceipts();

  return {
    run: runner.run,
    get: (key) => receipts.get(key),
    getKeys: () => [...receipts.keys()],
    async add(key, { uri: sourceUri, mimeType }) {
      const fileName = `${key}.${mimeType === "application/pdf" ? "pdf" : "jpg"}`;
      await files.persistFile(sourceUri, fileName);
      const uri = await files.getPersistedFileUri(fileName);
      await saveReceipt({ key, fileName, mimeType, uri, isUploaded: false, rejectionCode: null });
      void runner.run();
    },
    async uploadAgain(keys) {
      for (const receipt of keys.flatMap((key) => receipts.get(key) ?? [])) {
        await saveReceipt({ ...receipt, isUploaded: false });
      }
      void runner.run();
    },
    async remove(keys) {
      for (const receipt of keys.flatMap((key) => receipts.get(key) ?? [])) {
        receipts.delete(receipt.key);
        publishReceipts();
        await files.deletePersistedFile(receipt.fileName);
        await collection.remove(receipt.key);
      }
    },
  };
}
