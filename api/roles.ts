import type { ApiClient } from "./client";
import type { Role, RoleUpdate } from "./generated/types.gen";
import { rolePageSchema, roleSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listRoles(api: ApiClient): Promise<Role[]> {
  return getAllItems(api, "/roles", rolePageSchema);
}

export function saveRole(api: ApiClient, input: RoleUpdate, id?: string): Promise<Role> {
  return id ? api.put(`/roles/${id}`, roleSchema, input) : api.post("/roles", roleSchema, input);
}

export function deleteRole(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/roles/${id}`);
}
