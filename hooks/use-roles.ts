import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type { Role, RoleUpdate } from "@/api/generated/types.gen";
import { deleteRole, listRoles, saveRole } from "@/api/roles";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useRolesQuery(): UseQueryResult<Role[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["people", "roles"],
    queryFn: () => listRoles(api),
    meta: { dependsOn: ["account"] },
  });
}

/** Creates a role when `id` is undefined. */
export function useSaveRole(id?: string): UseMutationResult<Role, Error, RoleUpdate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: RoleUpdate) => saveRole(api, input, id),
    invalidates: ["people"],
  });
}

export function useDeleteRole(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => deleteRole(api, id),
    invalidates: ["people"],
  });
}
