import { completedWriteCountAtom } from "@/state/queue";
import { buildErrorResponse } from "@/testing/fake-http";

import type { Fault } from "./fake-draft-server";
import { advanceUntilSettled, launchFakePhone, type FakePhone } from "./fake-phone";

const PROJECT_ARCHIVED = buildErrorResponse(422, "project_archived");

let phone: FakePhone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await launchFakePhone();
});

afterEach(() => jest.clearAllTimers());

function failNextRequest(fault: Fault): void {
  const faults = [fault];
  phone.server.chooseFault = () => faults.shift();
}

function failRecord(failingId: string, fault: Fault): void {
  phone.server.chooseFault = (_request, id) => (id === failingId ? fault : undefined);
}

async function reconnect(): Promise<void> {
  phone.network.isOnline = true;
  await phone.flush();
}

async function createRejectedDraft(id: string): Promise<void> {
  failNextRequest(PROJECT_ARCHIVED);
  await phone.create(id, { note: "first" });
  await phone.flush();
}

function getServerIds(): string[] {
  return [...phone.server.drafts.keys()];
}

describe("replay", () => {
  it("sends offline writes in order after a restart", async () => {
    phone.network.isOnline = false;
    await phone.create("a");
    await phone.create("b");
    await phone.edit("a", { note: "edited" });
    await phone.remove("b");

    await phone.restart();
    await reconnect();

    expect(phone.server.requests).toEqual([
      "POST /expenses",
      "POST /expenses",
      "PUT /expenses/a",
      "DELETE /expenses/b",
    ]);
  });

  it("stores one record and continues when a create's response is lost", async () => {
    failNextRequest("lostResponse");
    await phone.create("a");
    await phone.create("b");

    await jest.advanceTimersByTimeAsync(5_000);

    expect(getServerIds()).toEqual(["a", "b"]);
    expect(phone.getWaitingWrites()).toEqual([]);
  });

  it("sends one create when Save is tapped twice", async () => {
    const change = { input: { note: "", receiptKeys: [] }, record: { id: "a" }, previous: null };
    const { save } = phone.getQueue();

    await advanceUntilSettled(Promise.all([save("expenses", change), save("expenses", change)]));
    await phone.flush();

    expect(phone.server.requests).toEqual(["POST /expenses"]);
  });

  it("keeps a change that an open form saves after its first save was sent", async () => {
    await phone.create("a", { note: "first" });
    await phone.flush();

    await phone.create("a", { note: "second" });
    await phone.flush();

    expect(phone.server.drafts.get("a")?.note).toBe("second");
  });

  it("replays 500 offline drafts completely and counts its progress", async () => {
    phone.network.isOnline = false;
    for (let index = 0; index < 500; index++) await phone.create(`draft-${index}`);
    const counts: number[] = [];
    const store = phone.getStore();
    store.sub(completedWriteCountAtom, () => counts.push(store.get(completedWriteCountAtom)));

    await reconnect();

    expect(phone.server.drafts.size).toBe(500);
    expect(Math.max(...counts)).toBe(499);
  });

  it("shows unsent drafts to their owner alone", async () => {
    phone.network.isOnline = false;
    await phone.create("a");

    await phone.restart("second-user");
    expect(phone.getWaitingWrites()).toHaveLength(0);
    await phone.restart("first-user");
    expect(phone.getWaitingWrites()).toHaveLength(1);
  });

  it("reports a save that the device could not persist", async () => {
    phone.adapters.storage.setItem = jest.fn().mockRejectedValue(new Error("disk full"));
    await phone.restart();

    await expect(phone.create("a")).rejects.toMatchObject({ code: "device_storage_full" });
  });
});

describe("failures", () => {
  it.each<[string, Fault]>([
    ["a network failure", "networkFailure"],
    ["401", buildErrorResponse(401, "session_ended")],
    ["429", buildErrorResponse(429, "rate_limited")],
    ["device_pending", buildErrorResponse(403, "device_pending")],
    ["device_revoked", buildErrorResponse(403, "device_revoked")],
  ])("pauses the whole queue on %s", async (_name, fault) => {
    failRecord("a", fault);
    await phone.create("a");
    await phone.create("b");

    await phone.flush();

    expect(phone.getWaitingWrites()).toHaveLength(2);
  });

  it.each<[string, Fault]>([
    ["5xx", "serverError"],
    ["a captive portal's page", { status: 200, data: "<html>Log in</html>" }],
    ["a proxy's 404", { status: 404, data: "Not Found" }],
  ])(
    "keeps a write through ten minutes of %s and sends the other records",
    async (_name, fault) => {
      failRecord("a", fault);
      await phone.create("a");
      await phone.create("b");

      await jest.advanceTimersByTimeAsync(600_000);

      expect(getServerIds()).toEqual(["b"]);
      expect(phone.getWaitingWrites()).toMatchObject([{ record: { id: "a" } }]);
    },
  );

  it("keeps a refused write with its reason across a restart", async () => {
    await createRejectedDraft("a");

    await phone.restart();

    expect(phone.getRejectedWrites()).toMatchObject([{ rejectionCode: "project_archived" }]);
  });

  it("sends the other records after a refusal", async () => {
    await createRejectedDraft("a");

    await phone.create("b");
    await phone.flush();

    expect(getServerIds()).toEqual(["b"]);
  });

  it("creates a refused record once it is edited", async () => {
    await createRejectedDraft("a");

    await phone.edit("a", { note: "fixed" });
    await phone.flush();

    expect(phone.server.drafts.get("a")?.note).toBe("fixed");
    expect(phone.getRejectedWrites()).toEqual([]);
  });

  it("sends a refused write again on request", async () => {
    await createRejectedDraft("a");

    await advanceUntilSettled(phone.getQueue().retryRejected(phone.getRejectedWrites()[0]!));
    await phone.flush();

    expect(getServerIds()).toEqual(["a"]);
  });

  it("deletes a discarded write from storage", async () => {
    await createRejectedDraft("a");

    await advanceUntilSettled(phone.getQueue().discardRejected(phone.getRejectedWrites()[0]!));

    expect(await phone.adapters.storage.getAllKeys()).toEqual([]);
  });

  it("can restore a draft that another device deleted during an offline edit", async () => {
    await phone.edit("a", { note: "edited" });
    await phone.flush();

    await advanceUntilSettled(phone.getQueue().retryRejected(phone.getRejectedWrites()[0]!));
    await phone.flush();

    expect(phone.server.drafts.get("a")?.note).toBe("edited");
  });
});

describe("waitUntilSynced", () => {
  const waitForRecord = (id: string) =>
    advanceUntilSettled(phone.getQueue().waitUntilSynced("expenses", [id]));

  it("resolves once the record and its receipt are on the server", async () => {
    phone.network.isOnline = false;
    const key = await phone.takePhoto();
    await phone.create("a", { receiptKeys: [key] });
    phone.network.isOnline = true;

    await waitForRecord("a");

    expect(phone.server.drafts.get("a")?.receiptKeys).toEqual([key]);
  });

  it("is not held up by another record's failures", async () => {
    failRecord("a", "serverError");
    await phone.create("a");
    await phone.create("b");

    await expect(waitForRecord("b")).resolves.toBeUndefined();
  });

  it("rejects at once when offline", async () => {
    phone.network.isOnline = false;
    await phone.create("a");

    await expect(waitForRecord("a")).rejects.toMatchObject({ code: "offline" });
  });

  it("rejects with the reason of a refusal", async () => {
    failNextRequest(PROJECT_ARCHIVED);
    await phone.create("a");

    await expect(waitForRecord("a")).rejects.toMatchObject({ code: "project_archived" });
  });
});
