import type { LocalFile } from "@/adapters/device-types";
import { ApiError } from "@/api/errors";
import { buildFileName, PDF_MIME_TYPE, uploadFile } from "@/api/files";
import { localReceiptsAtom, type LocalReceipt } from "@/state/queue";

import { isRejection } from "./failure-policy";
import type { QueueContext } from "./queue-context";
import { createQueueRunner, type QueueJob, type QueueRunner } from "./queue-runner";
import { prepareReceipt } from "./receipt-preparation";
import { createStoredCollection } from "./stored-data";

export interface ReceiptQueue extends QueueRunner {
  /** Compresses `file`, copies it to durable storage and starts its upload. */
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
  { userId, api, storage, files, images, store, signal }: QueueContext,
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

  /** A file that cannot be used becomes a rejected receipt, like one that the server refuses. */
  async function createReceipt(key: string, file: LocalFile): Promise<LocalReceipt> {
    const mimeType = file.mimeType === PDF_MIME_TYPE ? PDF_MIME_TYPE : "image/jpeg";
    const receipt = { key, mimeType, fileName: buildFileName(key, mimeType), isUploaded: false };
    try {
      const preparedFile = await prepareReceipt({ files, images }, file);
      await files.persistFile(preparedFile.uri, receipt.fileName);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { ...receipt, uri: null, rejectionCode: error.code };
    }
    const uri = await files.getPersistedFileUri(receipt.fileName);
    return { ...receipt, uri, rejectionCode: null };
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
    async add(key, file) {
      await saveReceipt(await createReceipt(key, file));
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
