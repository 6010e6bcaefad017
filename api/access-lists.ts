import type { ApiClient } from "./client";
import type { AccessList, AccessListUpdate } from "./generated/types.gen";
import { accessListPageSchema, accessListSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listAccessLists(api: ApiClient): Promise<AccessList[]> {
  return getAllItems(api, "/access-lists", accessListPageSchema);
}

export function saveAccessList(
  api: ApiClient,
  input: AccessListUpdate,
  id?: string,
): Promise<AccessList> {
  return id
    ? api.put(`/access-lists/${id}`, accessListSchema, input)
    : api.post("/access-lists", accessListSchema, input);
}

export function deleteAccessList(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/access-lists/${id}`);
}
