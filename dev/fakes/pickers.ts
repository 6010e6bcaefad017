import type { DocumentPickerAdapter, GalleryAdapter, LocalFile } from "@/adapters/device-types";

import { createLocalFile } from "./files";

function chooseFiles(accept: string, maximumCount: number): Promise<LocalFile[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept, multiple: maximumCount > 1 });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const chosenFiles = Array.from(input.files ?? []).slice(0, maximumCount);
      resolve(chosenFiles.map((file) => createLocalFile(file, file.name)));
    };
    input.click();
  });
}

export const gallery: GalleryAdapter = {
  pickImages: (maximumCount) => chooseFiles("image/*", maximumCount),
  getPendingImages: async () => [],
};

export const documentPicker: DocumentPickerAdapter = {
  pickDocument: async (mimeTypes) => (await chooseFiles(mimeTypes.join(), 1))[0] ?? null,
};
