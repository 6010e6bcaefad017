import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Home } from "@/api/generated/types.gen";
import { getHome } from "@/api/home";
import { getToday } from "@/libs/calendar";

import { useApiClient } from "./use-api-client";

// The key has no date, so that a cold start on a later day finds the cached Home offline.
export const HOME_QUERY_KEY = ["time", "home"];

export function useHomeQuery(): UseQueryResult<Home> {
  const api = useApiClient();
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    queryFn: () => getHome(api, getToday()),
    meta: { dependsOn: ["account", "expenses", "projects", "tasks"], isNeededOffline: true },
  });
}
