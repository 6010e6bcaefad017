import { noContentSchema, REPEATABLE, type ApiClient } from "./client";
import type {
  Credentials,
  CurrentUser,
  Device,
  DeviceRecovery,
  DeviceRequest,
  InviteAcceptance,
  PasswordChange,
  PasswordReset,
  PasswordResetRequest,
  ProfileUpdate,
  RecoveryCode,
  RecoveryCodeRequest,
  Session,
  SignUp,
  SignUpSession,
  SignUpStatus,
} from "./generated/types.gen";
import {
  currentUserSchema,
  deviceSchema,
  recoveryCodeSchema,
  sessionSchema,
  signUpSessionSchema,
  signUpStatusSchema,
} from "./generated/zod.gen";

const ANONYMOUS = { isAnonymous: true };

export function getSignUpStatus(api: ApiClient): Promise<SignUpStatus> {
  return api.get("/auth/sign-up-status", signUpStatusSchema, undefined, ANONYMOUS);
}

export function createOrganization(api: ApiClient, signUp: SignUp): Promise<SignUpSession> {
  return api.post("/orgs", signUpSessionSchema, signUp, ANONYMOUS);
}

export function logIn(api: ApiClient, credentials: Credentials): Promise<Session> {
  return api.post("/auth/login", sessionSchema, credentials, ANONYMOUS);
}

export function acceptInvite(api: ApiClient, acceptance: InviteAcceptance): Promise<Session> {
  return api.post("/auth/accept-invite", sessionSchema, acceptance, ANONYMOUS);
}

export function refreshSession(api: ApiClient, refreshToken: string): Promise<Session> {
  const options = { ...ANONYMOUS, isRepeatable: true };
  return api.post("/auth/refresh", sessionSchema, { refreshToken }, options);
}

export function logOut(api: ApiClient): Promise<void> {
  return api.post("/auth/logout", noContentSchema);
}

export function requestPasswordReset(api: ApiClient, request: PasswordResetRequest): Promise<void> {
  return api.post("/auth/forgot-password", noContentSchema, request, ANONYMOUS);
}

export function resetPassword(api: ApiClient, reset: PasswordReset): Promise<void> {
  return api.post("/auth/reset-password", noContentSchema, reset, ANONYMOUS);
}

export function changePassword(api: ApiClient, change: PasswordChange): Promise<void> {
  return api.post("/auth/change-password", noContentSchema, change);
}

export function createRecoveryCode(
  api: ApiClient,
  request: RecoveryCodeRequest,
): Promise<RecoveryCode> {
  return api.post("/auth/recovery-code", recoveryCodeSchema, request);
}

export function getCurrentUser(api: ApiClient): Promise<CurrentUser> {
  return api.get("/me", currentUserSchema);
}

export function updateProfile(api: ApiClient, profile: ProfileUpdate): Promise<CurrentUser> {
  return api.put("/me", currentUserSchema, profile);
}

export function requestDevice(api: ApiClient, request: DeviceRequest): Promise<Device> {
  return api.post("/devices", deviceSchema, request, REPEATABLE);
}

export function recoverDevice(api: ApiClient, recovery: DeviceRecovery): Promise<Device> {
  return api.post("/devices/recover", deviceSchema, recovery);
}

export function getDevice(api: ApiClient, deviceId: string): Promise<Device> {
  return api.get(`/devices/${deviceId}`, deviceSchema);
}
