import { createStore } from "jotai";

import { queuedWritesAtom, syncedWritesAtom, type QueuedWrite } from "@/state/queue";

import { applyQueuedDrafts, createQueuedDraftsAtom } from "../queued-drafts";

const SERVER_RECORD = { id: "a", amount: "10.00" };

function buildWrite(overrides: Partial<QueuedWrite>): QueuedWrite {
  return {
    sequence: 1,
    resource: "expenses",
    action: "update",
    input: {},
    record: SERVER_RECORD,
    previous: SERVER_RECORD,
    isAwaitingReceipts: false,
    rejectionCode: null,
    ...overrides,
  };
}

function getDrafts(writes: QueuedWrite[]) {
  const store = createStore();
  store.set(queuedWritesAtom, writes);
  return store.get(createQueuedDraftsAtom("expenses", 0));
}

function applyWrites(...writes: QueuedWrite[]) {
  return applyQueuedDrafts([SERVER_RECORD], getDrafts(writes));
}

it("puts a queued create before the server's records", () => {
  const write = buildWrite({ action: "create", record: { id: "b" }, previous: null });

  expect(applyWrites(write)).toEqual([{ id: "b" }, SERVER_RECORD]);
});

it("shows a record once when the server already has its queued create", () => {
  expect(applyWrites(buildWrite({ action: "create", previous: null }))).toEqual([SERVER_RECORD]);
});

it("replaces a record with its queued edit", () => {
  const record = { id: "a", amount: "12.00" };

  expect(applyWrites(buildWrite({ record }))).toEqual([record]);
});

it("hides a record with a queued delete", () => {
  expect(applyWrites(buildWrite({ action: "delete" }))).toEqual([]);
});

it("shows a record again when its delete is refused", () => {
  const write = buildWrite({ action: "delete", rejectionCode: "read_only" });

  expect(applyWrites(write)).toEqual([SERVER_RECORD]);
});

it("reports what the server has as the previous record of several edits", () => {
  const firstEdit = { id: "a", amount: "12.00" };
  const writes = [buildWrite({ record: firstEdit }), buildWrite({ previous: firstEdit })];

  expect(getDrafts(writes)).toMatchObject([{ previous: SERVER_RECORD }]);
});

it.each([
  [999, 1],
  [1_001, 0],
])("applies a write acknowledged at 1000 to data fetched at %i: %i drafts", (fetchedAt, count) => {
  const store = createStore();
  store.set(syncedWritesAtom, [{ ...buildWrite({}), syncedAt: 1_000 }]);

  expect(store.get(createQueuedDraftsAtom("expenses", fetchedAt))).toHaveLength(count);
});

it("does not notify screens when a write is merely acknowledged", () => {
  const store = createStore();
  const write = buildWrite({});
  store.set(queuedWritesAtom, [write]);
  const listener = jest.fn();
  store.sub(createQueuedDraftsAtom("expenses", 0), listener);

  store.set(syncedWritesAtom, [{ ...write, syncedAt: 1_000 }]);
  store.set(queuedWritesAtom, []);

  expect(listener).not.toHaveBeenCalled();
});
