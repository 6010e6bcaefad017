import type { ApiClient } from "./client";
import type { Organization, OrganizationUpdate } from "./generated/types.gen";
import { organizationSchema, timeZonePageSchema } from "./generated/zod.gen";

export function updateOrganization(
  api: ApiClient,
  input: OrganizationUpdate,
): Promise<Organization> {
  return api.put("/organization", organizationSchema, input);
}

export async function listTimeZones(api: ApiClient): Promise<string[]> {
  return (await api.get("/time-zones", timeZonePageSchema)).items;
}
