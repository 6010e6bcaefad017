import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { HoursByMonth, Insights } from "@/api/generated/types.gen";
import { getHoursByMonth, getInsights } from "@/api/insights";
import type { DateRange } from "@/libs/date-range";

import { useApiClient } from "./use-api-client";

export function useInsightsQuery(range: DateRange): UseQueryResult<Insights> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["expenses", "insights", range],
    queryFn: () => getInsights(api, range),
    meta: { dependsOn: ["time", "projects", "people", "lookups"] },
  });
}

export function useHoursByMonthQuery(range: DateRange): UseQueryResult<HoursByMonth> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["time", "hoursByMonth", range],
    queryFn: () => getHoursByMonth(api, range),
    meta: { dependsOn: ["projects"] },
  });
}
