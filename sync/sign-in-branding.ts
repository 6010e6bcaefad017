import type { StorageAdapter } from "@/adapters/device-types";
import type { SignInBranding } from "@/state/session";

import { parseStoredData, serializeStoredData } from "./stored-data";

const STORAGE_KEY = "signInBranding";

export async function loadSignInBranding(storage: StorageAdapter): Promise<SignInBranding | null> {
  return parseStoredData<SignInBranding>(await storage.getItem(STORAGE_KEY));
}

export function saveSignInBranding(
  storage: StorageAdapter,
  branding: SignInBranding,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, serializeStoredData(branding));
}
