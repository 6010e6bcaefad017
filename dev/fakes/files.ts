import { Asset } from "expo-asset";

import type { FilesAdapter, LocalFile } from "@/adapters/device-types";

import { deleteStoredBlob, readStoredBlob, storeBlob } from "./blob-store";

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createLocalFile(blob: Blob, name: string): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mimeType: blob.type };
}

async function readBase64(uri: string): Promise<string> {
  const reader = new FileReader();
  const hasLoaded = new Promise((resolve) => (reader.onload = resolve));
  reader.readAsDataURL(await readBlob(uri));
  await hasLoaded;
  return String(reader.result).replace(/^.*,/, "");
}

export const files: FilesAdapter = {
  persistFile: async (sourceUri, fileName) => storeBlob(fileName, await readBlob(sourceUri)),
  async getPersistedFileUri(fileName) {
    const blob = await readStoredBlob(fileName);
    return blob ? URL.createObjectURL(blob) : null;
  },
  deletePersistedFile: deleteStoredBlob,
  writeTemporaryFile: async (name, mimeType, content) =>
    createLocalFile(new Blob([content], { type: mimeType }), name),
  // Object URLs end with the page.
  deleteTemporaryFiles: async () => undefined,
  getByteCount: async (uri) => (await readBlob(uri)).size,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  readBase64,
  readAssetBase64: (assetModule) => readBase64(Asset.fromModule(assetModule).uri),
  async appendToFormData(formData, fieldName, file) {
    const part = new Blob([await readBlob(file.uri)], { type: file.mimeType });
    formData.append(fieldName, part, file.name);
  },
};
