// Loads what a document embeds. The printed HTML fetches nothing.
import type { FilesAdapter, ImagesAdapter } from "@/adapters/device-types";
import type { BrandAssets } from "@/libs/report-document/brand";
import type { NumberedReceipt, ReceiptImages } from "@/libs/report-document/receipts";
import { REPORT_FONTS } from "@/theme/report-fonts";

import type { ApiClient } from "./client";
import { downloadFile, fetchFileDataUri } from "./files";
import type { ReportFont } from "./generated/types.gen";

/** At about 100 KB each, these keep a PDF under the 20 MB that the server emails. */
export const MAX_RECEIPT_IMAGES = 100;
const RECEIPT_RESIZE_OPTIONS = { maximumEdgeLength: 1000, format: "jpeg", quality: 0.6 } as const;

export async function loadBrandAssets(
  api: ApiClient,
  files: FilesAdapter,
  font: ReportFont,
  logoKey: string | null,
): Promise<BrandAssets> {
  const [regular, semibold, logoDataUri] = await Promise.all([
    files.readAssetBase64(REPORT_FONTS[font].regular),
    files.readAssetBase64(REPORT_FONTS[font].semibold),
    logoKey === null ? null : fetchFileDataUri(api, logoKey),
  ]);
  return { fontFiles: { regular, semibold }, logoDataUri };
}

/** Downloads and reduces one image at a time, so that memory holds one full-size photo at most. */
export async function loadReceiptImages(
  api: ApiClient,
  { files, images }: { files: FilesAdapter; images: ImagesAdapter },
  receipts: NumberedReceipt[],
  options: { signal: AbortSignal; onProgress: (doneCount: number, totalCount: number) => void },
): Promise<ReceiptImages> {
  const photos = receipts.filter((receipt) => receipt.isImage).slice(0, MAX_RECEIPT_IMAGES);
  const dataUris: ReceiptImages = {};
  for (const [index, { key }] of photos.entries()) {
    if (options.signal.aborted) break;
    options.onProgress(index, photos.length);
    const { bytes, mimeType } = await downloadFile(api, key);
    const original = await files.writeTemporaryFile(`report-receipt-${key}`, mimeType, bytes);
    const reduced = await images.resizeImage(original.uri, RECEIPT_RESIZE_OPTIONS);
    dataUris[key] = `data:image/jpeg;base64,${await files.readBase64(reduced.uri)}`;
  }
  return dataUris;
}
