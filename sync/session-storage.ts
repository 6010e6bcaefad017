import type { Adapters } from "@/adapters/adapters-context";
import type { CurrentUser } from "@/api/generated/types.gen";

import { parseStoredData, serializeStoredData } from "./stored-data";

const TOKENS_KEY = "tokens";
const PROFILE_KEY = "session";

type SessionStores = Pick<Adapters, "secureStore" | "storage">;

export interface StoredSession {
  userId: string;
  accessToken: string;
  refreshToken: string;
  deviceId: string | null;
  /** Null until the device is authorized. */
  currentUser: CurrentUser | null;
}

type Tokens = Pick<StoredSession, "userId" | "accessToken" | "refreshToken">;
type Profile = Pick<StoredSession, "userId" | "deviceId" | "currentUser">;

export async function loadSession(stores: SessionStores): Promise<StoredSession | null> {
  const tokens = parseStoredData<Tokens>(await stores.secureStore.getItem(TOKENS_KEY));
  const profile = parseStoredData<Profile>(await stores.storage.getItem(PROFILE_KEY));
  // On iOS the tokens outlive a reinstall, and the profile does not.
  return tokens !== null && tokens.userId === profile?.userId ? { ...tokens, ...profile } : null;
}

export async function saveSession(stores: SessionStores, session: StoredSession): Promise<void> {
  const { userId, accessToken, refreshToken, deviceId, currentUser } = session;
  const tokens: Tokens = { userId, accessToken, refreshToken };
  const profile: Profile = { userId, deviceId, currentUser };
  await Promise.all([
    stores.secureStore.setItem(TOKENS_KEY, serializeStoredData(tokens)),
    stores.storage.setItem(PROFILE_KEY, serializeStoredData(profile)),
  ]);
}

export async function deleteSession(stores: SessionStores): Promise<void> {
  await Promise.all([
    stores.secureStore.removeItem(TOKENS_KEY),
    stores.storage.removeItem(PROFILE_KEY),
  ]);
}
