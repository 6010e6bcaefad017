import type { Adapters } from "@/adapters/adapters-context";
import type { ImageResizeOptions, LocalFile } from "@/adapters/device-types";
import { PDF_MIME_TYPE } from "@/api/files";
import { ApiError } from "@/api/errors";

const MAX_FILE_BYTE_COUNT = 20 * 1024 * 1024;
const TARGET_PHOTO_BYTE_COUNT = 550_000;

// Tried in order. The last one keeps small print legible, so it is used whatever its size.
const COMPRESSION_STEPS = [
  { maximumEdgeLength: 2200, quality: 0.7 },
  { maximumEdgeLength: 1900, quality: 0.55 },
  { maximumEdgeLength: 1600, quality: 0.45 },
];

/** Returns a PDF as it is, and anything else as a JPEG of about 500 KB. Rejects with an `ApiError`. */
export async function prepareReceipt(
  adapters: Pick<Adapters, "files" | "images">,
  file: LocalFile,
): Promise<LocalFile> {
  if (file.mimeType === PDF_MIME_TYPE) {
    if ((await adapters.files.getByteCount(file.uri)) <= MAX_FILE_BYTE_COUNT) return file;
    throw new ApiError({ code: "file_too_large", message: `${file.name} exceeds 20 MB.` });
  }
  let photo = file;
  for (const step of COMPRESSION_STEPS) {
    photo = await convertImage(adapters, file, { ...step, format: "jpeg" });
    if ((await adapters.files.getByteCount(photo.uri)) <= TARGET_PHOTO_BYTE_COUNT) break;
  }
  return photo;
}

export async function convertImage(
  { images }: Pick<Adapters, "images">,
  file: LocalFile,
  options: ImageResizeOptions,
): Promise<LocalFile> {
  try {
    return await images.resizeImage(file.uri, options);
  } catch (cause) {
    const message = `${file.name} cannot be decoded as an image.`;
    throw new ApiError({ code: "unreadable_image", message, cause });
  }
}
