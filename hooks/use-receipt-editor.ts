import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { LocalFile } from "@/adapters/device-types";
import { PDF_MIME_TYPE } from "@/api/files";
import { getErrorMessage, getMessageForCode } from "@/libs/error-messages";
import { localReceiptsAtom } from "@/state/queue";

import { useSessionManager } from "./use-session-manager";

export const MAX_RECEIPT_COUNT = 10;

interface ReceiptEditor {
  /** Keys whose files are still being compressed and copied. */
  preparingKeys: string[];
  errorMessage: string | undefined;
  addFiles(files: LocalFile[]): Promise<void>;
  pickPhotos(): Promise<void>;
  pickPdf(): Promise<void>;
  removeReceipt(key: string): void;
}

/** Edits a form's receipt keys. A refused file leaves them, and its reason is shown. */
export function useReceiptEditor(
  keys: string[],
  onChange: (keys: string[]) => void,
): ReceiptEditor {
  const { device, documentPicker, gallery } = useAdapters();
  const { getDraftQueue } = useSessionManager();
  const localReceipts = useAtomValue(localReceiptsAtom);
  const [preparingKeys, setPreparingKeys] = useState<string[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  // Pickers and uploads finish after later renders, so they must not use the `keys` they started with.
  const latestKeys = useRef(keys);
  useEffect(() => {
    latestKeys.current = keys;
  }, [keys]);

  function changeKeys(newKeys: string[]): void {
    latestKeys.current = newKeys;
    onChange(newKeys);
  }

  function removeReceipt(key: string): void {
    changeKeys(latestKeys.current.filter((other) => other !== key));
  }

  async function addFile(file: LocalFile): Promise<void> {
    const key = device.generateId();
    setPreparingKeys((current) => [...current, key]);
    changeKeys([...latestKeys.current, key]);
    try {
      await getDraftQueue().addReceipt(key, file);
    } catch (error) {
      removeReceipt(key);
      setErrorMessage(getErrorMessage(error));
    }
    setPreparingKeys((current) => current.filter((other) => other !== key));
  }

  async function addFiles(files: LocalFile[]): Promise<void> {
    if (files.length === 0) return;
    setErrorMessage(undefined);
    await Promise.all(files.slice(0, MAX_RECEIPT_COUNT - latestKeys.current.length).map(addFile));
  }

  async function addPickedFiles(selection: Promise<LocalFile[]>): Promise<void> {
    try {
      await addFiles(await selection);
    } catch {
      setErrorMessage(getMessageForCode("picker_failed"));
    }
  }

  async function selectPdf(): Promise<LocalFile[]> {
    const file = await documentPicker.pickDocument([PDF_MIME_TYPE]);
    // Some Android providers report a generic type. The server checks the content.
    return file ? [{ ...file, mimeType: PDF_MIME_TYPE }] : [];
  }

  const rejectedReceipt = keys
    .map((key) => localReceipts.get(key))
    .find((receipt) => receipt?.rejectionCode);
  const rejectionMessage =
    rejectedReceipt?.rejectionCode && getMessageForCode(rejectedReceipt.rejectionCode);
  if (rejectionMessage && rejectionMessage !== errorMessage) setErrorMessage(rejectionMessage);
  const dropReceipt = useEffectEvent(removeReceipt);
  useEffect(() => {
    if (rejectedReceipt) dropReceipt(rejectedReceipt.key);
  }, [rejectedReceipt]);

  // Android may kill the app while its gallery is open, and delivers the selection afterwards.
  const addPendingImages = useEffectEvent(addFiles);
  useEffect(() => {
    gallery.getPendingImages().then(addPendingImages, () => undefined);
  }, [gallery]);

  return {
    preparingKeys,
    errorMessage,
    addFiles,
    removeReceipt,
    pickPhotos: () => addPickedFiles(gallery.pickImages(MAX_RECEIPT_COUNT - keys.length)),
    pickPdf: () => addPickedFiles(selectPdf()),
  };
}
