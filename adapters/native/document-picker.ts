import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPickerAdapter } from "../device-types";

export const documentPicker: DocumentPickerAdapter = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? "application/octet-stream",
    };
  },
};
