import { QueryClient } from "@tanstack/react-query";

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Live updates invalidate a query long before this.
        staleTime: 5 * MINUTE_MS,
        // A query that leaves memory also leaves the stored cache.
        gcTime: WEEK_MS,
        // The API client retries.
        retry: false,
      },
      mutations: { gcTime: 0 },
    },
  });
}
