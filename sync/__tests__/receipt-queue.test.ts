import { buildErrorResponse } from "@/testing/fake-http";

import type { Fault } from "./fake-draft-server";
import { launchFakePhone, type FakePhone } from "./fake-phone";

let phone: FakePhone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchFakePhone();
});

afterEach(() => jest.clearAllTimers());

function failUploads(fault: Fault | undefined): void {
  phone.server.chooseFault = (request) => (request === "POST /receipts" ? fault : undefined);
}

async function createDraftWithPhoto(): Promise<string> {
  const key = await phone.takePhoto();
  await phone.create("a", { receiptKeys: [key] });
  await phone.flush();
  return key;
}

function getAttachedKeys(): string[] | undefined {
  return phone.server.drafts.get("a")?.receiptKeys;
}

it("uploads an offline photo after the app was killed, reopened and reconnected", async () => {
  phone.network.isOnline = false;
  const key = await createDraftWithPhoto();

  await phone.restart();
  phone.network.isOnline = true;
  await phone.flush();

  expect(getAttachedKeys()).toEqual([key]);
});

it("saves the draft while its upload keeps failing", async () => {
  failUploads("serverError");

  await createDraftWithPhoto();

  expect(getAttachedKeys()).toEqual([]);
  expect(phone.getWaitingWrites()).toMatchObject([{ isAwaitingReceipts: true }]);
});

it("needs no update to attach a receipt for a role that may only add", async () => {
  phone.role.canUpdate = false;
  failUploads("networkFailure");
  const key = await createDraftWithPhoto();

  failUploads(undefined);
  await phone.flush();

  expect(getAttachedKeys()).toEqual([key]);
  expect(phone.server.requests).not.toContain("PUT /expenses/a");
});

it("retries a failed upload by itself and then attaches it", async () => {
  failUploads("networkFailure");
  const key = await createDraftWithPhoto();

  failUploads(undefined);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getAttachedKeys()).toEqual([key]);
});

it("attaches a receipt that was uploaded after a create whose response was lost", async () => {
  phone.server.chooseFault = (request) =>
    request === "POST /receipts" ? "networkFailure" : "lostResponse";
  const key = await createDraftWithPhoto();
  phone.server.chooseFault = (request) =>
    request === "POST /receipts" ? undefined : "networkFailure";
  await phone.flush();

  phone.server.chooseFault = () => undefined;
  await phone.flush();

  expect(getAttachedKeys()).toEqual([key]);
});

it("uploads a receipt again when the server has deleted the first upload", async () => {
  const key = await phone.takePhoto();
  await phone.flush();
  phone.server.deleteUnattachedUploads();

  await phone.create("a", { receiptKeys: [key] });
  await phone.flush();

  expect(getAttachedKeys()).toEqual([key]);
});

it("keeps the draft and reports the reason when the server refuses the file", async () => {
  failUploads(buildErrorResponse(422, "damaged_file"));

  await createDraftWithPhoto();

  expect(getAttachedKeys()).toEqual([]);
  expect(phone.getRejectedWrites()).toMatchObject([{ rejectionCode: "damaged_file" }]);
});

it("keeps the draft and reports the reason when the photo has left the device", async () => {
  phone.network.isOnline = false;
  const key = await createDraftWithPhoto();
  await phone.adapters.files.deletePersistedFile(`${key}.jpg`);

  phone.network.isOnline = true;
  await phone.restart();
  await phone.flush();

  expect(getAttachedKeys()).toEqual([]);
  expect(phone.getRejectedWrites()).toMatchObject([{ rejectionCode: "file_lost" }]);
});

it("deletes the local copy once the receipt is attached", async () => {
  const key = await createDraftWithPhoto();

  expect(await phone.adapters.files.getPersistedFileUri(`${key}.jpg`)).toBeNull();
});

it("deletes the photo of an abandoned form at the next launch", async () => {
  const key = await phone.takePhoto();

  await phone.restart();

  expect(await phone.adapters.files.getPersistedFileUri(`${key}.jpg`)).toBeNull();
});
