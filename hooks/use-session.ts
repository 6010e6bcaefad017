import type { UseMutationResult } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { acceptInvite, createOrganization, logIn, recoverDevice } from "@/api/auth";
import type {
  Credentials,
  DeviceRecovery,
  InviteAcceptance,
  Session,
  SignUp,
  SignUpSession,
} from "@/api/generated/types.gen";
import { formatCount } from "@/libs/number-format";
import { rejectedWritesAtom, waitingWritesAtom } from "@/state/queue";
import {
  sessionAtom,
  signInBrandingAtom,
  type SessionState,
  type SignInBranding,
} from "@/state/session";
import { getDeviceKey } from "@/sync/device-key";

import { useOnlineMutation } from "./use-online-mutation";
import { useSessionManager } from "./use-session-manager";

const DEVICE_POLL_INTERVAL_MS = 5_000;

type WithoutDevice<T> = Omit<T, "deviceKey" | "deviceName" | "platform">;
type SessionMutation<TVariables, TData = void> = UseMutationResult<TData, Error, TVariables>;

export function useSession(): SessionState {
  return useAtomValue(sessionAtom);
}

export function useCurrentDeviceId(): string | null {
  return useSessionManager().getDeviceId();
}

export function useSignInBranding(): SignInBranding | null {
  return useAtomValue(signInBrandingAtom);
}

export function useSignIn(): SessionMutation<WithoutDevice<Credentials>> {
  const { secureStore, device } = useAdapters();
  const { api, startSession } = useSessionManager();
  return useOnlineMutation({
    mutationFn: async (credentials) => {
      const deviceKey = await getDeviceKey(secureStore, device);
      await startSession(await logIn(api, { ...credentials, deviceKey }));
    },
  });
}

export function useAcceptInvite(): SessionMutation<WithoutDevice<InviteAcceptance>> {
  const { secureStore, device } = useAdapters();
  const { api, startSession } = useSessionManager();
  return useOnlineMutation({
    mutationFn: async (acceptance) => {
      const deviceKey = await getDeviceKey(secureStore, device);
      await startSession(await acceptInvite(api, { ...acceptance, deviceKey }));
    },
  });
}

/** Does not start the session, so that the screen can show the recovery code first. */
export function useCreateOrganization(): SessionMutation<WithoutDevice<SignUp>, SignUpSession> {
  const { secureStore, device } = useAdapters();
  const { api } = useSessionManager();
  return useOnlineMutation({
    mutationFn: async (signUp) =>
      createOrganization(api, {
        ...signUp,
        deviceKey: await getDeviceKey(secureStore, device),
        deviceName: device.name,
        platform: device.platform,
      }),
  });
}

export function useStartSession(): SessionMutation<Session> {
  return useOnlineMutation({ mutationFn: useSessionManager().startSession });
}

export function useRequestDevice(): SessionMutation<void> {
  return useOnlineMutation({ mutationFn: useSessionManager().requestAuthorization });
}

export function useRecoverDevice(): SessionMutation<DeviceRecovery> {
  const { api, checkDevice } = useSessionManager();
  return useOnlineMutation({
    mutationFn: async (recovery) => {
      await recoverDevice(api, recovery);
      await checkDevice();
    },
  });
}

/** Checks a pending device until an Administrator decides. `error` is that of the last check. */
export function useDevicePolling(): { error: unknown } {
  const { checkDevice } = useSessionManager();
  const isPending = useSession().status === "pending";
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (!isPending) return;
    const pollDevice = (): void => void checkDevice().then(() => setError(null), setError);
    pollDevice();
    const timer = setInterval(pollDevice, DEVICE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [checkDevice, isPending]);

  return { error };
}

/** Returns the function that signs out. It asks first when drafts have not been sent. */
export function useSignOut(): () => Promise<void> {
  const { dialog } = useAdapters();
  const { signOut } = useSessionManager();
  const store = useStore();

  return async () => {
    const unsentCount = store.get(waitingWritesAtom).length + store.get(rejectedWritesAtom).length;
    const isConfirmed =
      unsentCount === 0 ||
      (await dialog.requestConfirmation({
        title: `${formatCount(unsentCount, "draft")} not sent yet`,
        message: "Drafts and their photos stay on this phone, and are sent when you sign in again.",
        confirmLabel: "Sign out",
        isDestructive: true,
      }));
    if (isConfirmed) await signOut();
  };
}
