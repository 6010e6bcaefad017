import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { deleteAccessList, listAccessLists, saveAccessList } from "@/api/access-lists";
import type { AccessList, AccessListUpdate } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useAccessListsQuery(): UseQueryResult<AccessList[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["people", "accessLists"],
    queryFn: () => listAccessLists(api),
    meta: { dependsOn: ["account"] },
  });
}

/** Creates an access list when `id` is undefined. */
export function useSaveAccessList(
  id?: string,
): UseMutationResult<AccessList, Error, AccessListUpdate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: AccessListUpdate) => saveAccessList(api, input, id),
    invalidates: ["people"],
  });
}

export function useDeleteAccessList(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => deleteAccessList(api, id),
    invalidates: ["people"],
  });
}
