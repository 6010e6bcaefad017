import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImagesAdapter } from "../device-types";

export const images: ImagesAdapter = {
  async resizeImage(uri, { maximumEdgeLength, format, quality }) {
    const context = ImageManipulator.manipulate(uri);
    try {
      let image = await context.renderAsync();
      if (Math.max(image.width, image.height) > maximumEdgeLength) {
        const longerEdge = image.width >= image.height ? "width" : "height";
        image.release();
        image = await context.resize({ [longerEdge]: maximumEdgeLength }).renderAsync();
      }
      const result = await image.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality ?? 1,
      });
      // A decoded photo holds tens of megabytes that the garbage collector does not account for.
      image.release();
      return { uri: result.uri, name: `image.${format}`, mimeType: `image/${format}` };
    } finally {
      context.release();
    }
  },
};
