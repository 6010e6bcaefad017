import { useQuery, type UseMutationResult } from "@tanstack/react-query";

import type { Organization, OrganizationUpdate } from "@/api/generated/types.gen";
import { organizationUpdateSchema } from "@/api/generated/zod.gen";
import { listTimeZones, updateOrganization } from "@/api/organization";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";

type OrganizationChanges = Partial<OrganizationUpdate>;

export function useUpdateOrganization(): UseMutationResult<
  Organization,
  Error,
  OrganizationChanges
> {
  const api = useApiClient();
  const { organization } = useCurrentUser();
  return useOnlineMutation({
    // The server replaces every setting. Parsing drops the fields that are read-only.
    mutationFn: (changes: OrganizationChanges) =>
      updateOrganization(api, { ...organizationUpdateSchema.parse(organization), ...changes }),
    invalidates: ["account", "branding"],
  });
}

export function useTimeZoneOptions(): { value: string; label: string }[] {
  const api = useApiClient();
  const query = useQuery({
    queryKey: ["timeZones"],
    queryFn: () => listTimeZones(api),
    staleTime: Infinity,
    meta: { isTransient: true },
  });
  return (query.data ?? []).map((name) => ({ value: name, label: name.replaceAll("_", " ") }));
}
