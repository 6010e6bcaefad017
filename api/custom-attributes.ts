import type { ApiClient } from "./client";
import type {
  CustomAttribute,
  CustomAttributeCreate,
  CustomAttributeUpdate,
} from "./generated/types.gen";
import { customAttributePageSchema, customAttributeSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listCustomAttributes(api: ApiClient): Promise<CustomAttribute[]> {
  return getAllItems(api, "/custom-attributes", customAttributePageSchema);
}

export function createCustomAttribute(
  api: ApiClient,
  input: CustomAttributeCreate,
): Promise<CustomAttribute> {
  return api.post("/custom-attributes", customAttributeSchema, input);
}

export function updateCustomAttribute(
  api: ApiClient,
  id: string,
  input: CustomAttributeUpdate,
): Promise<CustomAttribute> {
  return api.put(`/custom-attributes/${id}`, customAttributeSchema, input);
}

export function deactivateCustomAttribute(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/custom-attributes/${id}`);
}
