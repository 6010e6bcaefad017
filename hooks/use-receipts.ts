import type { UseMutationResult } from "@tanstack/react-query";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { buildFileName, downloadFile, PDF_MIME_TYPE } from "@/api/files";
import { localReceiptsAtom, type LocalReceipt } from "@/state/queue";

import { useApiClient } from "./use-api-client";
import { useThumbnailQuery } from "./use-files";
import { useOnlineMutation } from "./use-online-mutation";

export function useLocalReceipt(key: string): LocalReceipt | undefined {
  return useAtomValue(useMemo(() => atom((get) => get(localReceiptsAtom).get(key)), [key]));
}

export type ReceiptPreview =
  { kind: "image"; uri: string } | { kind: "pdf" | "loading" | "unavailable" };

/** Uses the copy on this device while there is one, and the server's thumbnail afterwards. */
export function useReceiptPreview(key: string): ReceiptPreview {
  const localReceipt = useLocalReceipt(key);
  const thumbnail = useThumbnailQuery(localReceipt ? null : key);
  if (localReceipt?.mimeType === PDF_MIME_TYPE || thumbnail.data === null) return { kind: "pdf" };
  const uri = localReceipt?.uri ?? thumbnail.data;
  if (uri) return { kind: "image", uri };
  return { kind: thumbnail.isFetching ? "loading" : "unavailable" };
}

export function useShareReceipt(key: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const { files, share } = useAdapters();
  const localReceipt = useLocalReceipt(key);
  return useOnlineMutation({
    mutationFn: async () => {
      const { bytes, mimeType } = localReceipt?.uri
        ? { ...localReceipt, bytes: new Uint8Array(await files.readBytes(localReceipt.uri)) }
        : await downloadFile(api, key);
      const fileName = buildFileName("Receipt", mimeType);
      await share.shareFile(await files.writeTemporaryFile(fileName, mimeType, bytes));
    },
  });
}
