import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { fetchFileDataUri, fetchThumbnailDataUri } from "@/api/files";

import { useApiClient } from "./use-api-client";

const THUMBNAIL_GC_TIME_MS = 30 * 60_000;
const FILE_GC_TIME_MS = 60_000;

// The file of a key never changes, and images would crowd records out of the stored cache.
const FILE_QUERY_OPTIONS = { staleTime: Infinity, meta: { isTransient: true } };

/** `data` is a data URI, or null for a PDF. A null `key` fetches nothing. */
export function useThumbnailQuery(key: string | null): UseQueryResult<string | null> {
  const api = useApiClient();
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ["files", key, "thumbnail"],
    queryFn: key === null ? skipToken : () => fetchThumbnailDataUri(api, key),
    gcTime: THUMBNAIL_GC_TIME_MS,
  });
}

/** `data` is a data URI. A null `key` fetches nothing. */
export function useFullSizeImageQuery(key: string | null): UseQueryResult<string> {
  const api = useApiClient();
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    queryKey: ["files", key, "fullSize"],
    queryFn: key === null ? skipToken : () => fetchFileDataUri(api, key),
    gcTime: FILE_GC_TIME_MS,
  });
}
