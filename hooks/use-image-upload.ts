import type { UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { uploadFile } from "@/api/files";
import { convertImage } from "@/sync/receipt-preparation";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

const RESIZE_OPTIONS = {
  // PNG keeps a logo's transparency.
  logo: { maximumEdgeLength: 800, format: "png" },
  photo: { maximumEdgeLength: 640, format: "jpeg", quality: 0.8 },
} as const;

/** Opens the gallery and uploads the choice. Resolves to its key, or to null when cancelled. */
export function useImageUpload(
  kind: keyof typeof RESIZE_OPTIONS,
): UseMutationResult<string | null, Error, void> {
  const api = useApiClient();
  const { device, files, gallery, images } = useAdapters();
  return useOnlineMutation({
    mutationFn: async () => {
      const [pickedFile] = await gallery.pickImages(1);
      if (pickedFile === undefined) return null;
      const image = await convertImage({ images }, pickedFile, RESIZE_OPTIONS[kind]);
      return uploadFile(api, files, image, { key: device.generateId() });
    },
  });
}
