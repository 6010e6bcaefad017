import { onlineManager, type QueryClient } from "@tanstack/react-query";
import type { AxiosAdapter } from "axios";

import type { Adapters } from "@/adapters/adapters-context";
import { getCurrentUser, getDevice, logOut, refreshSession, requestDevice } from "@/api/auth";
import { createApiClient, type ApiClient } from "@/api/client";
import { ApiError } from "@/api/errors";
import type { CurrentUser, DeviceState, Session } from "@/api/generated/types.gen";
import { getActions } from "@/libs/permissions";
import { sessionAtom, signInBrandingAtom, type SignOutReason } from "@/state/session";
import type { Store } from "@/state/store";

import { deleteStoredCache } from "./cache-persistence";
import type { DraftQueue } from "./draft-queue";
import type { OpenSocket } from "./live-updates";
import { deleteSession, loadSession, saveSession, type StoredSession } from "./session-storage";
import { loadSignInBranding } from "./sign-in-branding";
import { startUserSync } from "./user-sync";

interface SessionManagerOptions {
  adapters: Pick<Adapters, "device" | "files" | "images" | "secureStore" | "storage">;
  apiUrl: string;
  store: Store;
  queryClient: QueryClient;
  openSocket: OpenSocket;
  httpAdapter?: AxiosAdapter;
}

/** Owns the tokens, and every transition of `sessionAtom`. */
export interface SessionManager {
  api: ApiClient;
  restoreSession(): Promise<void>;
  /** Adopts a session that the server has just issued. The current user keeps their cached data. */
  startSession(session: Session): Promise<void>;
  /** Asks an Administrator to authorize this device, for the first time or after a revocation. */
  requestAuthorization(): Promise<void>;
  checkDevice(): Promise<void>;
  updateCurrentUser(currentUser: CurrentUser): Promise<void>;
  signOut(): Promise<void>;
  getDeviceId(): string | null;
  getDraftQueue(): DraftQueue;
  stopSync(): void;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { adapters, apiUrl, store, queryClient, httpAdapter } = options;
  const { storage, files, device } = adapters;
  let session: StoredSession | null = null;
  let draftQueue: DraftQueue | null = null;
  let syncController = new AbortController();
  const getAccessToken = (): string | null => session?.accessToken ?? null;
  const canUpdateExpenses = (): boolean =>
    getActions(session?.currentUser?.permissions ?? [], "expense").includes("update");
  const api = createApiClient({
    baseUrl: apiUrl,
    httpAdapter,
    isOnline: () => onlineManager.isOnline(),
    credentials: { getAccessToken, refreshTokens, handleBlockedDevice },
  });

  async function updateSession(changes: Partial<StoredSession>): Promise<void> {
    if (session === null) return;
    session = { ...session, ...changes };
    await saveSession(adapters, session);
  }

  async function refreshTokens(): Promise<void> {
    const previousToken = session?.refreshToken;
    if (previousToken === undefined) return;
    const isSameSession = (): boolean => session?.refreshToken === previousToken;
    try {
      const { accessToken, refreshToken } = await refreshSession(api, previousToken);
      if (isSameSession()) await updateSession({ accessToken, refreshToken });
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status === 401;
      if (isRefused && isSameSession()) await endSession("expired");
      throw error;
    }
  }

  function handleBlockedDevice(state: "pending" | "revoked"): void {
    const wasAuthorized = store.get(sessionAtom).status === "authorized";
    void (wasAuthorized && state === "revoked" ? endSession("revoked") : applyDeviceState(state));
  }

  async function applyDeviceState(state: DeviceState): Promise<void> {
    if (session === null) return;
    if (state === "authorized") {
      const currentUser = await getCurrentUser(api);
      // Two device checks can overlap on a slow connection.
      if (session?.currentUser === null) await startSync(currentUser);
      return;
    }
    store.set(sessionAtom, { status: state });
    await Promise.all([deleteCachedData(session.userId), updateSession({ currentUser: null })]);
  }

  async function startSync(currentUser: CurrentUser): Promise<void> {
    if (session?.userId !== currentUser.user.id) return;
    stopSync();
    syncController = new AbortController();
    const { signal } = syncController;
    const { userId } = session;
    const syncOptions = {
      ...options,
      ...adapters,
      userId,
      api,
      signal,
      getAccessToken,
      canUpdateExpenses,
    };
    const [, userQueue] = await Promise.all([
      updateSession({ currentUser }),
      startUserSync(syncOptions),
    ]);
    if (signal.aborted) return;
    draftQueue = userQueue;
    store.set(sessionAtom, { status: "authorized", currentUser });
  }

  function stopSync(): void {
    syncController.abort();
    draftQueue = null;
    queryClient.clear();
  }

  /** Unsent drafts are not part of it: they stay for the same user's next session. */
  async function deleteCachedData(userId: string): Promise<void> {
    stopSync();
    await Promise.all([deleteStoredCache(storage, userId), files.deleteTemporaryFiles()]);
  }

  async function endSession(reason?: SignOutReason): Promise<void> {
    if (session === null) return;
    const { userId } = session;
    session = null;
    store.set(sessionAtom, { status: "signedOut", reason });
    await Promise.all([deleteCachedData(userId), deleteSession(adapters)]);
  }

  async function requestAuthorization(): Promise<void> {
    const { id, state } = await requestDevice(api, {
      name: device.name,
      platform: device.platform,
    });
    await updateSession({ deviceId: id });
    await applyDeviceState(state);
  }

  return {
    api,
    requestAuthorization,
    stopSync,
    getDeviceId: () => session?.deviceId ?? null,
    async restoreSession() {
      store.set(signInBrandingAtom, await loadSignInBranding(storage).catch(() => null));
      session = await loadSession(adapters).catch(() => null);
      if (session?.currentUser) await startSync(session.currentUser);
      else store.set(sessionAtom, { status: session === null ? "signedOut" : "pending" });
    },
    async startSession({ accessToken, refreshToken, user, device: knownDevice }) {
      // A password typed on the lock screen must not close the forms behind it.
      if (session?.currentUser?.user.id === user.id && knownDevice?.state === "authorized") {
        return updateSession({ accessToken, refreshToken });
      }
      await endSession();
      const deviceId = knownDevice?.id ?? null;
      session = { userId: user.id, accessToken, refreshToken, deviceId, currentUser: null };
      await saveSession(adapters, session);
      await (knownDevice === null ? requestAuthorization() : applyDeviceState(knownDevice.state));
    },
    async checkDevice() {
      if (session === null) return;
      if (session.deviceId === null) return requestAuthorization();
      await applyDeviceState((await getDevice(api, session.deviceId)).state);
    },
    async updateCurrentUser(currentUser) {
      if (session?.currentUser?.user.id !== currentUser.user.id) return;
      store.set(sessionAtom, { status: "authorized", currentUser });
      await updateSession({ currentUser });
    },
    async signOut() {
      // Signing out works offline. The server's record of the session then expires on its own.
      logOut(api).catch(() => undefined);
      await endSession();
    },
    getDraftQueue() {
      if (draftQueue === null) throw new Error("getDraftQueue requires an authorized session.");
      return draftQueue;
    },
  };
}
