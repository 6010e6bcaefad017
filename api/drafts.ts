import { z } from "zod";

import type { ApiClient } from "./client";

const COLLECTION_PATHS = { expenses: "/expenses", time: "/time-entries" };

// A captive portal also answers 200, so a write counts only with the body that the API sends.
const savedRecordSchema = z.object({ id: z.string(), receiptKeys: z.array(z.string()).optional() });
const emptyBodySchema = z.literal("").nullish();

export interface DraftTarget {
  resource: keyof typeof COLLECTION_PATHS;
  id: string;
  signal: AbortSignal;
}

export function createDraft(
  api: ApiClient,
  target: DraftTarget,
  body: object,
): Promise<z.infer<typeof savedRecordSchema>> {
  const { resource, id, signal } = target;
  const options = { isRepeatable: true, signal };
  return api.post(COLLECTION_PATHS[resource], savedRecordSchema, { ...body, id }, options);
}

export async function updateDraft(
  api: ApiClient,
  target: DraftTarget,
  body: object,
): Promise<void> {
  const { resource, id, signal } = target;
  await api.put(`${COLLECTION_PATHS[resource]}/${id}`, savedRecordSchema, body, { signal });
}

export async function deleteDraft(api: ApiClient, target: DraftTarget): Promise<void> {
  const { resource, id, signal } = target;
  await api.delete(`${COLLECTION_PATHS[resource]}/${id}`, emptyBodySchema, { signal });
}
