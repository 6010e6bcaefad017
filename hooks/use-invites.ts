import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type { Invite, InviteCreate, IssuedInvite } from "@/api/generated/types.gen";
import { cancelInvite, createInvite, listInvites, resendInvite } from "@/api/invites";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useInvitesQuery(): UseQueryResult<Invite[]> {
  const api = useApiClient();
  return useQuery({ queryKey: ["people", "invites"], queryFn: () => listInvites(api) });
}

export function useCreateInvite(): UseMutationResult<IssuedInvite, Error, InviteCreate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: InviteCreate) => createInvite(api, input),
    invalidates: ["people"],
  });
}

export function useResendInvite(): UseMutationResult<IssuedInvite, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => resendInvite(api, id),
    invalidates: ["people"],
  });
}

export function useCancelInvite(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => cancelInvite(api, id),
    invalidates: ["people"],
  });
}
