import * as ImagePicker from "expo-image-picker";

import type { GalleryAdapter, LocalFile } from "../device-types";

function listPickedFiles(result: ImagePicker.ImagePickerResult): LocalFile[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? "photo.jpg",
    mimeType: asset.mimeType ?? "image/jpeg",
  }));
}

export const gallery: GalleryAdapter = {
  async pickImages(maximumCount) {
    // The system picker runs out of process and needs no media library permission.
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maximumCount > 1,
      selectionLimit: maximumCount,
    });
    // The picker of older Android versions ignores `selectionLimit`.
    return listPickedFiles(result).slice(0, maximumCount);
  },

  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result !== null && "assets" in result ? listPickedFiles(result) : [];
  },
};
