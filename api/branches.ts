import type { ApiClient } from "./client";
import type { Branch, BranchUpdate } from "./generated/types.gen";
import { branchPageSchema, branchSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listBranches(api: ApiClient): Promise<Branch[]> {
  return getAllItems(api, "/branches", branchPageSchema);
}

export function saveBranch(api: ApiClient, input: BranchUpdate, id?: string): Promise<Branch> {
  return id
    ? api.put(`/branches/${id}`, branchSchema, input)
    : api.post("/branches", branchSchema, input);
}

export function deleteBranch(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/branches/${id}`);
}
