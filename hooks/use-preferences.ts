import { useAtomValue, useSetAtom, useStore } from "jotai";
import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { INITIAL_PREFERENCES, preferencesAtom, type Preferences } from "@/state/preferences";
import { parseStoredData, serializeStoredData } from "@/sync/stored-data";

// On iOS the tokens can outlive a reinstall. The lock must too, so both are in the secure store.
const PREFERENCES_KEY = "preferences";

/** Loads the stored preferences, and returns whether they have loaded. Call it once, at the root. */
export function useRestorePreferences(): boolean {
  const { secureStore } = useAdapters();
  const setPreferences = useSetAtom(preferencesAtom);
  const [hasLoaded, setHasLoaded] = useState(false);

  useEffect(() => {
    secureStore
      .getItem(PREFERENCES_KEY)
      // The tokens are unreadable too in that case, so no session opens without its lock.
      .catch(() => null)
      .then((text) => setPreferences(parseStoredData<Preferences>(text) ?? INITIAL_PREFERENCES))
      .finally(() => setHasLoaded(true));
  }, [secureStore, setPreferences]);

  return hasLoaded;
}

export function usePreferences(): Preferences {
  return useAtomValue(preferencesAtom);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { secureStore } = useAdapters();
  const store = useStore();
  return (changes) => {
    const preferences = { ...store.get(preferencesAtom), ...changes };
    store.set(preferencesAtom, preferences);
    return secureStore.setItem(PREFERENCES_KEY, serializeStoredData(preferences));
  };
}
