import { getDocumentAsync } from "expo-document-picker";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

import { documentPicker } from "../document-picker";
import { gallery } from "../gallery";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const CANCELLED = { canceled: true, assets: null } as const;
const HEIC_ASSET = {
  uri: "file:///a.heic",
  fileName: "a.heic",
  mimeType: "image/heic",
  width: 4,
  height: 3,
};
const HEIC_FILE = { uri: "file:///a.heic", name: "a.heic", mimeType: "image/heic" };

test("the gallery returns no more images than requested", async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [HEIC_ASSET, HEIC_ASSET, HEIC_ASSET] });

  expect(await gallery.pickImages(2)).toEqual([HEIC_FILE, HEIC_FILE]);
});

test("cancelling the gallery returns no images", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);

  expect(await gallery.pickImages(1)).toEqual([]);
});

test("a selection interrupted by the system is recovered", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [HEIC_ASSET] });

  expect(await gallery.getPendingImages()).toEqual([HEIC_FILE]);
});

test("an interrupted selection that failed returns no images", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: "ERR", message: "Failed" });

  expect(await gallery.getPendingImages()).toEqual([]);
});

test("a document of unknown type is returned as binary data", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///a.csv", name: "a.csv", lastModified: 0 }],
  });

  expect(await documentPicker.pickDocument(["text/*"])).toEqual({
    uri: "file:///a.csv",
    name: "a.csv",
    mimeType: "application/octet-stream",
  });
});

test("cancelling the document picker returns null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);

  expect(await documentPicker.pickDocument(["text/*"])).toBeNull();
});
