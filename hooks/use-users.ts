import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type { User, UserDetail, UserUpdate } from "@/api/generated/types.gen";
import { getUser, listUsers, setUserActive, updateUser } from "@/api/people";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useUsersQuery(): UseQueryResult<User[]> {
  const api = useApiClient();
  return useQuery({ queryKey: ["people", "users"], queryFn: () => listUsers(api) });
}

export function useUserQuery(id: string): UseQueryResult<UserDetail> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["people", "user", id],
    queryFn: () => getUser(api, id),
    meta: { dependsOn: ["account"] },
  });
}

export function useUpdateUser(id: string): UseMutationResult<UserDetail, Error, UserUpdate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: UserUpdate) => updateUser(api, id, input),
    invalidates: ["people"],
  });
}

export function useSetUserActive(id: string): UseMutationResult<UserDetail, Error, boolean> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (active: boolean) => setUserActive(api, id, active),
    invalidates: ["people"],
  });
}
