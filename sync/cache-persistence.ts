import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";

import type { StorageAdapter } from "@/adapters/device-types";

import { parseStoredData, serializeStoredData } from "./stored-data";

// Android allows 2 MB a row and 6 MB in all. The rest is left to unsent drafts.
const MAX_CACHE_BYTE_COUNT = 1_500_000;
const SAVE_DELAY_MS = 1_000;
export const CACHE_KEY_PREFIX = "cache/";

type StoredQuery = DehydratedState["queries"][number];

function getCacheKey(userId: string): string {
  return `${CACHE_KEY_PREFIX}${userId}`;
}

export async function restoreCache(
  queryClient: QueryClient,
  storage: StorageAdapter,
  userId: string,
): Promise<void> {
  const text = await storage.getItem(getCacheKey(userId)).catch(() => null);
  hydrate(queryClient, { queries: parseStoredData<StoredQuery[]>(text) ?? [], mutations: [] });
}

export function deleteStoredCache(storage: StorageAdapter, userId: string): Promise<void> {
  return storage.removeItem(getCacheKey(userId));
}

/** Saves the cache shortly after each fetch, until `signal` is aborted. */
export function startCachePersistence(
  queryClient: QueryClient,
  storage: StorageAdapter,
  userId: string,
  signal: AbortSignal,
): void {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveCache(): void {
    saveTimer = undefined;
    const text = serializeStoredData(selectQueriesToStore(queryClient));
    // A failed save loses nothing: the server has the data, and the next fetch saves again.
    storage.setItem(getCacheKey(userId), text).catch(() => undefined);
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success") {
      saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
    }
  });
  signal.addEventListener("abort", () => {
    unsubscribe();
    clearTimeout(saveTimer);
  });
}

/** Fills the size limit with what forms need offline, then with the most recently fetched. */
function selectQueriesToStore(queryClient: QueryClient): StoredQuery[] {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
    shouldDehydrateMutation: () => false,
  });
  const encoder = new TextEncoder();
  let remainingByteCount = MAX_CACHE_BYTE_COUNT;
  return queries
    .map(prepareQuery)
    .sort(compareByPriority)
    .filter((query) => {
      const byteCount = encoder.encode(JSON.stringify(query)).length + ",".length;
      if (byteCount > remainingByteCount) return false;
      remainingByteCount -= byteCount;
      return true;
    });
}

function compareByPriority(left: StoredQuery, right: StoredQuery): number {
  return (
    Number(right.meta?.isNeededOffline ?? false) - Number(left.meta?.isNeededOffline ?? false) ||
    right.state.dataUpdatedAt - left.state.dataUpdatedAt
  );
}

/** Drops a failed refetch's error, and every page of a list but the first. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const firstPage = isInfiniteData(data) && {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
  return {
    ...query,
    state: {
      ...query.state,
      data: firstPage || data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}
