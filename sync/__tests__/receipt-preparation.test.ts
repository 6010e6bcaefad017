import { createFakeAdapters } from "@/testing/fake-adapters";

import { prepareReceipt } from "../receipt-preparation";

const PHOTO = { uri: "file:///cache/photo.heic", name: "photo.heic", mimeType: "image/heic" };
const PDF = { uri: "file:///cache/invoice.pdf", name: "invoice.pdf", mimeType: "application/pdf" };

/** Each measurement of a file returns the next of `byteCounts`. */
function createAdapters(...byteCounts: number[]) {
  const adapters = createFakeAdapters();
  adapters.files.getByteCount = jest.fn(async (_uri) => byteCounts.shift() ?? 0);
  return adapters;
}

it("converts a HEIC photo to JPEG", async () => {
  expect(await prepareReceipt(createAdapters(400_000), PHOTO)).toMatchObject({
    mimeType: "image/jpeg",
  });
});

it.each([
  [[400_000], 2200],
  [[900_000, 500_000], 1900],
  [[900_000, 800_000, 700_000], 1600],
])("with results of %j bytes stops at %i pixels", async (byteCounts, maximumEdgeLength) => {
  const adapters = createAdapters(...byteCounts);

  await prepareReceipt(adapters, PHOTO);

  expect(adapters.images.resizeImage.mock.lastCall?.[1]).toMatchObject({ maximumEdgeLength });
});

it("leaves a PDF of 20 MB unchanged", async () => {
  expect(await prepareReceipt(createAdapters(20 * 2 ** 20), PDF)).toEqual(PDF);
});

it("refuses a PDF over 20 MB", async () => {
  const preparation = prepareReceipt(createAdapters(20 * 2 ** 20 + 1), PDF);

  await expect(preparation).rejects.toMatchObject({ code: "file_too_large" });
});
