import { onlineManager, useQueryClient } from "@tanstack/react-query";

/**
 * Returns a function that discards the cached responses and fetches them again. Offline it does
 * nothing, because the forms cannot work without the cache.
 */
export function useCacheReset(): () => void {
  const queryClient = useQueryClient();
  return () => {
    if (onlineManager.isOnline()) void queryClient.resetQueries();
  };
}
