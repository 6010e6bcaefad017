import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import {
  deleteFxRate,
  findFxRate,
  listFxRates,
  listLatestFxRates,
  saveFxRate,
} from "@/api/fx-rates";
import type { FxRate, FxRateCreate, ResolvedFxRate } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

/** Today's rate into the base currency, for every currency that has one. */
export function useLatestFxRatesQuery(): UseQueryResult<ResolvedFxRate[]> {
  const api = useApiClient();
  const { baseCurrency } = useCurrentUser().organization;
  return useQuery({
    queryKey: ["fxRates", "latest", baseCurrency],
    queryFn: () => listLatestFxRates(api),
    meta: { isNeededOffline: true },
  });
}

type StoredRateState = { storedRate: ResolvedFxRate | null; isMissing: boolean };

/** The rate into the base currency on `date`. Until the server answers, the latest known one. */
export function useStoredFxRate(currency: string, date: string): StoredRateState {
  const api = useApiClient();
  const { baseCurrency } = useCurrentUser().organization;
  const isForeign = currency !== baseCurrency;
  const query = { base: currency, quote: baseCurrency, date };
  const rateQuery = useQuery({
    queryKey: ["fxRates", "resolved", query],
    queryFn: () => findFxRate(api, query),
    enabled: isForeign,
    meta: { isTransient: true },
  });
  const latestRate = useLatestFxRatesQuery().data?.find(
    (rate) => rate.base === currency && rate.date <= date,
  );
  const storedRate = rateQuery.data === undefined ? (latestRate ?? null) : rateQuery.data;
  return { storedRate, isMissing: isForeign && storedRate === null && !rateQuery.isLoading };
}

export function useFxRateHistoryQuery(currency: string | null): PagedQuery<FxRate> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["fxRates", "history", currency],
    fetchPage: (cursor) => listFxRates(api, { currency, cursor }),
  });
}

export function useSaveFxRate(): UseMutationResult<FxRate, Error, FxRateCreate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: FxRateCreate) => saveFxRate(api, input),
    invalidates: ["fxRates", "expenses"],
  });
}

export function useDeleteFxRate(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => deleteFxRate(api, id),
    invalidates: ["fxRates", "expenses"],
  });
}
