import type { StorageAdapter } from "@/adapters/device-types";

/** Increase it when the shape of stored data changes, and migrate unsent drafts in the same change. */
const FORMAT_VERSION = 1;

export function serializeStoredData(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns null for a missing or corrupt value, and for one of another format version. */
export function parseStoredData<T>(text: string | null): T | null {
  if (text === null) return null;
  try {
    const { formatVersion, data } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? data : null;
  } catch {
    return null;
  }
}

interface StoredCollection<T> {
  loadAll(): Promise<T[]>;
  save(id: string | number, item: T): Promise<void>;
  remove(id: string | number): Promise<void>;
}

// Android limits an AsyncStorage row to 2 MB, so each item has its own key.
export function createStoredCollection<T>(
  storage: StorageAdapter,
  keyPrefix: string,
): StoredCollection<T> {
  return {
    async loadAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const entries = await storage.multiGet(keys);
      return entries.map(([, text]) => parseStoredData<T>(text)).filter((item) => item !== null);
    },
    save: (id, item) => storage.setItem(`${keyPrefix}${id}`, serializeStoredData(item)),
    remove: (id) => storage.removeItem(`${keyPrefix}${id}`),
  };
}
