import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Modal, Platform } from "react-native";

import { createFakeAdapters, type FakeAdapters } from "@/testing/fake-adapters";
import { createRefusal, type RouteHandler } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";

import { ReceiptField } from "../receipt-field";

let adapters: FakeAdapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

function Form() {
  const [receiptKeys, setReceiptKeys] = useState<string[]>([]);
  return <ReceiptField value={receiptKeys} onChange={setReceiptKeys} />;
}

const acceptUpload: RouteHandler = ({ body }) => ({ key: body.get("key") });

async function renderField(handleUpload = acceptUpload): Promise<void> {
  await renderScreen(<Form />, { adapters, handlers: { "POST /receipts": handleUpload } });
}

async function takePhoto(): Promise<void> {
  await pressButton("Take photo");
  await pressButton("Capture");
}

async function chooseSource(name: string): Promise<void> {
  await pressButton("Choose a receipt");
  fireEvent.press(screen.getByRole("menuitem", { name }));
  await advanceTime(0);
}

/** Only iOS reports the end of a modal's closing animation. */
async function finishModalDismissal(): Promise<void> {
  if (Platform.OS === "ios") act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  await advanceTime(0);
}

function createGalleryPhoto() {
  return adapters.files.writeTemporaryFile("photo.jpg", "image/jpeg", "photo");
}

function countReceipts(): number {
  return screen.queryAllByRole("button", { name: /^Receipt \d/ }).length;
}

it("returns to the form after one photo", async () => {
  await renderField();

  await takePhoto();

  expect(countReceipts()).toBe(1);
  expect(screen.queryByRole("button", { name: "Capture" })).toBeNull();
});

it("takes several photos in one visit to the camera", async () => {
  await renderField();
  await pressButton("Take photo");
  fireEvent.press(screen.getByRole("tab", { name: "Several" }));

  await pressButton("Capture");
  await pressButton("Capture");
  await pressButton("Done");

  expect(countReceipts()).toBe(2);
});

it("marks a photo that is taken offline as pending", async () => {
  await renderField();
  act(() => adapters.network.setConnected(false));

  await takePhoto();

  expect(screen.getByRole("button", { name: "Receipt 1, pending upload" })).toBeOnTheScreen();
});

describe("without camera permission", () => {
  beforeEach(async () => {
    adapters.camera.requestPermission.mockResolvedValue(false);
    await renderField();
    await pressButton("Take photo");
  });

  it("offers the gallery", async () => {
    adapters.gallery.pickImages.mockResolvedValue([await createGalleryPhoto()]);

    await pressButton("Choose from library");
    await finishModalDismissal();

    expect(countReceipts()).toBe(1);
  });

  it("opens the gallery on iOS only after the camera has closed", async () => {
    adapters.gallery.pickImages.mockResolvedValue([]);

    await pressButton("Choose from library");

    expect(adapters.gallery.pickImages).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  });

  it("links to Settings", async () => {
    await pressButton("Open Settings");

    expect(adapters.device.openSettings).toHaveBeenCalled();
  });
});

it("stops offering more at ten receipts", async () => {
  adapters.gallery.pickImages.mockResolvedValue(Array(12).fill(await createGalleryPhoto()));
  await renderField();

  await chooseSource("Photo library");

  expect(countReceipts()).toBe(10);
  expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
});

it("adds the selection that Android delivers after killing the app", async () => {
  adapters.gallery.getPendingImages.mockResolvedValueOnce([await createGalleryPhoto()]);

  await renderField();
  await advanceTime(0);

  expect(countReceipts()).toBe(1);
});

it("refuses a file that the phone cannot decode", async () => {
  adapters.gallery.pickImages.mockResolvedValue([await createGalleryPhoto()]);
  adapters.images.resizeImage.mockRejectedValue(new Error("not an image"));
  await renderField();

  await chooseSource("Photo library");

  expect(screen.getByRole("alert")).toHaveTextContent(/damaged or isn't a photo/);
  expect(countReceipts()).toBe(0);
});

it("drops a file that the server refuses and says why", async () => {
  const pdf = await adapters.files.writeTemporaryFile("invoice.pdf", "application/pdf", "%PDF-");
  adapters.documentPicker.pickDocument.mockResolvedValue(pdf);
  await renderField(() => Promise.reject(createRefusal(422, "damaged_file", "file")));

  await chooseSource("PDF file");

  expect(screen.getByRole("alert")).toHaveTextContent(/damaged and can't be read/);
  expect(countReceipts()).toBe(0);
});

it("shares a photo from the viewer without a connection", async () => {
  await renderField();
  act(() => adapters.network.setConnected(false));
  await takePhoto();

  await pressButton("Receipt 1, pending upload");
  await pressButton("Share");

  expect(adapters.share.shareFile.mock.lastCall?.[0].name).toBe("Receipt.jpg");
});

it("removes a receipt from the viewer", async () => {
  await renderField();
  await takePhoto();

  await pressButton("Receipt 1");
  await pressButton("Remove receipt");

  expect(countReceipts()).toBe(0);
});
