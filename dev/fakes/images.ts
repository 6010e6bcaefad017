import type { ImagesAdapter } from "@/adapters/device-types";

import { createLocalFile, readBlob } from "./files";

export const images: ImagesAdapter = {
  async resizeImage(uri, { maximumEdgeLength, format, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maximumEdgeLength / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return createLocalFile(blob, `image.${format}`);
  },
};
