import type { ApiClient } from "@/api/client";
import { createDraft, deleteDraft, updateDraft, type DraftTarget } from "@/api/drafts";
import { hasErrorCode } from "@/api/errors";
import type { QueuedWrite } from "@/state/queue";

import type { QueueContext } from "./queue-context";
import type { ReceiptQueue } from "./receipt-queue";

export function getReceiptKeys({ input }: Pick<QueuedWrite, "input">): string[] {
  return input !== null && "receiptKeys" in input && Array.isArray(input.receiptKeys)
    ? input.receiptKeys
    : [];
}

/**
 * Sends `write` without the receipts that the server does not have, so that a slow or refused file
 * never delays its draft. Resolves to the keys that were left out.
 */
export async function sendWrite(
  { api, signal }: QueueContext,
  receipts: ReceiptQueue,
  write: QueuedWrite,
): Promise<string[]> {
  const target = { resource: write.resource, id: write.record.id, signal };
  if (write.action === "delete") {
    await deleteDraftIfPresent(api, target);
    return [];
  }
  const localKeys = getReceiptKeys(write).filter((key) => receipts.get(key) !== undefined);
  const uploadedKeys = localKeys.filter((key) => receipts.get(key)?.isUploaded);
  const withheldKeys = localKeys.filter((key) => !uploadedKeys.includes(key));
  try {
    await saveDraft(api, target, write, withheldKeys);
    return withheldKeys;
  } catch (error) {
    if (!hasErrorCode(error, "upload_missing") || uploadedKeys.length === 0) throw error;
    // The server deleted an upload that stayed unattached for too long.
    await saveDraft(api, target, write, localKeys);
    await receipts.uploadAgain(uploadedKeys);
    return localKeys;
  }
}

async function saveDraft(
  api: ApiClient,
  target: DraftTarget,
  write: QueuedWrite,
  withheldKeys: string[],
): Promise<void> {
  const receiptKeys = getReceiptKeys(write).filter((key) => !withheldKeys.includes(key));
  const body = withheldKeys.length > 0 ? { ...write.input, receiptKeys } : { ...write.input };
  if (write.action !== "update") {
    const created = await createDraft(api, target, body);
    // A repeated create changes nothing, and its first attempt may have had fewer receipts.
    const hasAllReceipts = receiptKeys.every((key) => created.receiptKeys?.includes(key));
    if (write.action === "create" && hasAllReceipts) return;
  }
  await updateDraft(api, target, body);
}

async function deleteDraftIfPresent(api: ApiClient, target: DraftTarget): Promise<void> {
  try {
    await deleteDraft(api, target);
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
}
