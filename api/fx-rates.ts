import { REPEATABLE, type ApiClient } from "./client";
import { hasErrorCode } from "./errors";
import type {
  FxRate,
  FxRateCreate,
  FxRatePage,
  ListFxRatesData,
  ResolvedFxRate,
  ResolveFxRateData,
} from "./generated/types.gen";
import {
  fxRatePageSchema,
  fxRateSchema,
  latestFxRatesSchema,
  resolvedFxRateSchema,
} from "./generated/zod.gen";

/** Resolves to null when no rate exists on or before the date. */
export async function findFxRate(
  api: ApiClient,
  query: ResolveFxRateData["query"],
): Promise<ResolvedFxRate | null> {
  try {
    return await api.get("/fx-rates", resolvedFxRateSchema, query);
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}

export async function listLatestFxRates(api: ApiClient): Promise<ResolvedFxRate[]> {
  return (await api.get("/fx-rates/latest", latestFxRatesSchema)).items;
}

export function listFxRates(api: ApiClient, query: ListFxRatesData["query"]): Promise<FxRatePage> {
  return api.get("/fx-rates/history", fxRatePageSchema, query);
}

export function saveFxRate(api: ApiClient, input: FxRateCreate): Promise<FxRate> {
  return api.post("/fx-rates", fxRateSchema, input, REPEATABLE);
}

export function deleteFxRate(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/fx-rates/${id}`);
}
