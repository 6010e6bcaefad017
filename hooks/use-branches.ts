import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { deleteBranch, listBranches, saveBranch } from "@/api/branches";
import type { Branch, BranchUpdate } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";

export function useBranchesQuery(): UseQueryResult<Branch[]> {
  const api = useApiClient();
  return useQuery({ queryKey: ["account", "branches"], queryFn: () => listBranches(api) });
}

/** The user's branches, from the session, so they are known offline and on first render. */
export function useBranchOptions(): { value: string; label: string }[] {
  return useCurrentUser().branches.map(({ id, name }) => ({ value: id, label: name }));
}

/** Creates a branch when `id` is undefined. */
export function useSaveBranch(id?: string): UseMutationResult<Branch, Error, BranchUpdate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: BranchUpdate) => saveBranch(api, input, id),
    invalidates: ["account", "projects"],
  });
}

export function useDeleteBranch(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => deleteBranch(api, id),
    invalidates: ["account", "people"],
  });
}
