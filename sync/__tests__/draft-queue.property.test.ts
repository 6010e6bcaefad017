import fc from "fast-check";

import { buildErrorResponse } from "@/testing/fake-http";

import type { Fault, ServerDraft } from "./fake-draft-server";
import { launchFakePhone, type FakePhone } from "./fake-phone";

const SEED = 20260310;
const SEQUENCE_COUNT = 1_000;
const REFUSAL = buildErrorResponse(422, "project_archived");

const faultArbitrary = fc.constantFrom<Fault | undefined>(
  undefined,
  "networkFailure",
  "lostResponse",
  "serverError",
  "errorAfterCommit",
  REFUSAL,
  buildErrorResponse(401, "invalid_token"),
  buildErrorResponse(429, "rate_limited"),
);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    "create",
    "edit",
    "delete",
    "restart",
    "toggleNetwork",
    "cleanUp",
    "wait",
  ),
  recordIndex: fc.nat(3),
  hasPhoto: fc.boolean(),
  // Applied to the next requests, in order.
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
  // Short pauses end in the middle of a replay, and long ones let its retries run.
  pauseMs: fc.oneof(fc.nat(6), fc.constant(2_000)),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** What the user last saved for each id. Null is a deleted record. */
type SavedDrafts = Map<string, ServerDraft | null>;

async function performStep(phone: FakePhone, saved: SavedDrafts, step: Step, revision: number) {
  const existingIds = [...saved.keys()].filter((id) => saved.get(id) !== null);
  const id =
    step.action === "create"
      ? `draft-${revision}`
      : existingIds[step.recordIndex % existingIds.length];
  if (step.action === "restart") await phone.restart();
  if (step.action === "toggleNetwork") phone.network.isOnline = !phone.network.isOnline;
  if (step.action === "cleanUp") phone.server.deleteUnattachedUploads();
  if (id === undefined) return;
  if (step.action === "delete") {
    await phone.remove(id);
    saved.set(id, null);
  }
  if (step.action === "create" || step.action === "edit") {
    const newKeys = step.hasPhoto ? [await phone.takePhoto()] : [];
    const receiptKeys = [...(saved.get(id)?.receiptKeys ?? []), ...newKeys];
    const draft = { note: String(revision).padStart(2, "0"), receiptKeys };
    await (step.action === "create" ? phone.create(id, draft) : phone.edit(id, draft));
    saved.set(id, draft);
  }
}

async function checkSequence(steps: Step[]): Promise<void> {
  const phone = await launchFakePhone();
  const saved: SavedDrafts = new Map();
  const pendingFaults: (Fault | undefined)[] = [];
  const refusedIds = new Set<string>();
  phone.server.chooseFault = (_request, id) => {
    const fault = pendingFaults.shift();
    if (fault === REFUSAL) refusedIds.add(id);
    return fault;
  };

  for (const [revision, step] of steps.entries()) {
    pendingFaults.push(...step.faults);
    await performStep(phone, saved, step, revision);
    await jest.advanceTimersByTimeAsync(step.pauseMs);
  }
  pendingFaults.length = 0;
  phone.network.isOnline = true;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.getWaitingWrites()).toEqual([]);
  for (const [id, draft] of saved) {
    const rejectedWrite = phone.getRejectedWrites().find((write) => write.record.id === id);
    const outcome = rejectedWrite ? rejectedWrite.input : (phone.server.drafts.get(id) ?? null);
    expect(outcome).toEqual(draft);
    const wasRefused = [id, ...(draft?.receiptKeys ?? [])].some((key) => refusedIds.has(key));
    if (!wasRefused) expect(rejectedWrite).toBeUndefined();
    // No write was applied twice or after a later one. "deleted" sorts after every revision.
    const history = phone.server.history.get(id) ?? [];
    expect(history).toEqual([...new Set(history)].sort());
  }
  expect([...saved.keys()]).toEqual(expect.arrayContaining([...phone.server.history.keys()]));
}

beforeEach(() => jest.useFakeTimers());

test("each write ends on the server exactly once or in Needs attention", async () => {
  const sequences = fc.array(stepArbitrary, { minLength: 5, maxLength: 20 });
  const property = fc
    .asyncProperty(sequences, checkSequence)
    .afterEach(() => jest.clearAllTimers());

  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
}, 300_000);
