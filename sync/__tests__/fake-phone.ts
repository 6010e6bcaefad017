import { createStore } from "jotai";

import { createApiClient } from "@/api/client";
import { rejectedWritesAtom, waitingWritesAtom } from "@/state/queue";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { createHttpAdapter } from "@/testing/fake-http";

import { openDraftQueue } from "../draft-queue";
import { createFakeDraftServer, type ServerDraft } from "./fake-draft-server";

export type FakePhone = Awaited<ReturnType<typeof launchFakePhone>>;

/** Resolves `promise` under fake timers. */
export async function advanceUntilSettled<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  do await jest.advanceTimersToNextTimerAsync();
  while (!isSettled);
  return promise;
}

/** Makes each call take 1 ms, and never happen once the app has been killed. */
function addLatency<T extends object>(target: T, killSignal: AbortSignal): T {
  const entries = Object.entries(target).map(([name, method]) => [
    name,
    async (...parameters: unknown[]) => {
      await new Promise((resolve) => setTimeout(() => killSignal.aborted || resolve(null), 1));
      return method(...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}

/** The real queues and API client, on storage that survives `restart`. Requires fake timers. */
export async function launchFakePhone() {
  const adapters = createFakeAdapters();
  const server = createFakeDraftServer();
  const network = { isOnline: true };
  const role = { canUpdate: true };
  let app = await launchApp("first-user");

  async function launchApp(userId: string) {
    const controller = new AbortController();
    const { signal } = controller;
    const store = createStore();
    const { handleRequest } = addLatency({ handleRequest: server.handleRequest }, signal);
    const api = createApiClient({
      baseUrl: "",
      isOnline: () => network.isOnline,
      httpAdapter: createHttpAdapter(handleRequest),
      credentials: {
        getAccessToken: () => "token",
        refreshTokens: async () => undefined,
        handleBlockedDevice: () => undefined,
      },
    });
    const storage = addLatency(adapters.storage, signal);
    const files = addLatency(adapters.files, signal);
    const canUpdateExpenses = () => role.canUpdate;
    const context = { ...adapters, userId, api, storage, files, store, signal, canUpdateExpenses };
    const listener = { onWriteSynced: () => undefined, onReplayEnd: () => undefined };
    const queue = await advanceUntilSettled(openDraftQueue(context, listener));
    void queue.flush();
    return { controller, store, queue };
  }

  function saveDraft(id: string, draft: Partial<ServerDraft>, isNew: boolean): Promise<void> {
    const input = { note: "", receiptKeys: [], ...draft };
    const change = { input, record: { id }, previous: isNew ? null : { id } };
    return advanceUntilSettled(app.queue.save("expenses", change));
  }

  return {
    adapters,
    server,
    network,
    role,
    getQueue: () => app.queue,
    getStore: () => app.store,
    getRejectedWrites: () => app.store.get(rejectedWritesAtom),
    getWaitingWrites: () => app.store.get(waitingWritesAtom),
    create: (id: string, draft: Partial<ServerDraft> = {}) => saveDraft(id, draft, true),
    edit: (id: string, draft: Partial<ServerDraft>) => saveDraft(id, draft, false),
    remove: (id: string) => advanceUntilSettled(app.queue.remove("expenses", { id })),
    flush: () => advanceUntilSettled(app.queue.flush()),
    /** Resolves to the receipt's key. */
    async takePhoto(): Promise<string> {
      const key = adapters.device.generateId();
      const photo = await adapters.files.writeTemporaryFile(`${key}.jpg`, "image/jpeg", "photo");
      await advanceUntilSettled(app.queue.addReceipt(key, photo));
      return key;
    },
    /** Kills the app wherever it is, and lets the system purge its cache. */
    async restart(userId = "first-user"): Promise<void> {
      app.controller.abort();
      await adapters.files.deleteTemporaryFiles();
      app = await launchApp(userId);
    },
  };
}
