import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import {
  changePassword,
  createRecoveryCode,
  getSignUpStatus,
  requestPasswordReset,
  resetPassword,
  updateProfile,
} from "@/api/auth";
import type {
  PasswordChange,
  PasswordReset,
  PasswordResetRequest,
  ProfileUpdate,
  RecoveryCode,
  RecoveryCodeRequest,
  SignUpStatus,
} from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";
import { useSessionManager } from "./use-session-manager";

type Mutation<Variables, Data = void> = UseMutationResult<Data, Error, Variables>;

export function useSignUpStatusQuery(): UseQueryResult<SignUpStatus> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["signUpStatus"],
    queryFn: () => getSignUpStatus(api),
    meta: { isTransient: true },
  });
}

export function useRequestPasswordReset(): Mutation<PasswordResetRequest> {
  const api = useApiClient();
  return useOnlineMutation({ mutationFn: (request) => requestPasswordReset(api, request) });
}

export function useResetPassword(): Mutation<PasswordReset> {
  const api = useApiClient();
  return useOnlineMutation({ mutationFn: (reset) => resetPassword(api, reset) });
}

export function useChangePassword(): Mutation<PasswordChange> {
  const api = useApiClient();
  return useOnlineMutation({ mutationFn: (change) => changePassword(api, change) });
}

export function useRenewRecoveryCode(): Mutation<RecoveryCodeRequest, RecoveryCode> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (request) => createRecoveryCode(api, request),
    invalidates: ["account"],
  });
}

export function useUpdateProfile(): Mutation<Partial<ProfileUpdate>> {
  const { api, updateCurrentUser } = useSessionManager();
  const { user, dailyDigestEnabled, weeklyReminderEnabled } = useCurrentUser();
  const { displayName, photoKey } = user;
  const profile = { displayName, photoKey, dailyDigestEnabled, weeklyReminderEnabled };
  return useOnlineMutation({
    mutationFn: async (changes) =>
      updateCurrentUser(await updateProfile(api, { ...profile, ...changes })),
    invalidates: ["account", "people"],
  });
}
