import type { FilesAdapter, LocalFile } from "@/adapters/device-types";
import { encodeBase64 } from "@/libs/base64";

import type { ApiClient, DownloadedFile } from "./client";
import { uploadSchema } from "./generated/zod.gen";

export const PDF_MIME_TYPE = "application/pdf";

interface UploadOptions {
  /** Chosen by the client, so that a repeated upload stores one file. */
  key: string;
  signal?: AbortSignal;
}

/** Uploads an image or a PDF, and resolves to its key. */
export async function uploadFile(
  api: ApiClient,
  files: FilesAdapter,
  file: LocalFile,
  { key, signal }: UploadOptions,
): Promise<string> {
  const formData = new FormData();
  formData.append("key", key);
  await files.appendToFormData(formData, "file", file);
  const options = { isRepeatable: true, isLongRunning: true, signal };
  return (await api.post("/receipts", uploadSchema, formData, options)).key;
}

export function downloadFile(api: ApiClient, key: string): Promise<DownloadedFile> {
  return api.getFile(`/receipts/${key}`);
}

export async function fetchFileDataUri(api: ApiClient, key: string): Promise<string> {
  return buildDataUri(await downloadFile(api, key));
}

/** Resolves to null for a PDF, which has no thumbnail. */
export async function fetchThumbnailDataUri(api: ApiClient, key: string): Promise<string | null> {
  const thumbnail = await api.getFile(`/receipts/${key}/thumbnail`);
  return thumbnail.bytes.length === 0 ? null : buildDataUri(thumbnail);
}

export function buildFileName(baseName: string, mimeType: string): string {
  return `${baseName}.${mimeType === "image/jpeg" ? "jpg" : mimeType.split("/")[1]}`;
}

function buildDataUri({ bytes, mimeType }: DownloadedFile): string {
  return `data:${mimeType};base64,${encodeBase64(bytes)}`;
}
