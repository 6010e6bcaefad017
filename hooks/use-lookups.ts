import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type {
  Lookup,
  LookupCreate,
  LookupKind,
  LookupUpdate,
  Removal,
} from "@/api/generated/types.gen";
import {
  createLookup,
  listCurrencies,
  listLookups,
  removeLookup,
  updateLookup,
} from "@/api/lookups";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

type Option = { value: string; label: string; detail?: string };

/** Includes inactive lookups, which old entries still show. All kinds share one request. */
export function useLookupsQuery(kind?: LookupKind): UseQueryResult<Lookup[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["lookups", "list"],
    queryFn: () => listLookups(api),
    select: (lookups) => lookups.filter((lookup) => !kind || lookup.kind === kind),
    meta: { isNeededOffline: true },
  });
}

/** The active lookups as picker options. A currency's value is its code, and any other's its id. */
export function useLookupOptions(kind: LookupKind): Option[] {
  const lookups = useLookupsQuery(kind).data ?? [];
  return lookups
    .filter((lookup) => lookup.active)
    .map(({ id, name, currencyName }) => ({
      value: kind === "currency" ? name : id,
      label: name,
      detail: currencyName ?? undefined,
    }));
}

/** Every ISO 4217 currency in circulation, active or not. It needs no session. */
export function useIsoCurrencyOptions(): Option[] {
  const api = useApiClient();
  const query = useQuery({
    queryKey: ["isoCurrencies"],
    queryFn: () => listCurrencies(api),
    staleTime: Infinity,
  });
  return (query.data ?? []).map(({ code, name }) => ({ value: code, label: code, detail: name }));
}

export function useCreateLookup(): UseMutationResult<Lookup, Error, LookupCreate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: LookupCreate) => createLookup(api, input),
    invalidates: ["lookups"],
  });
}

type LookupChange = LookupUpdate & { id: string };

export function useUpdateLookup(): UseMutationResult<Lookup, Error, LookupChange> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: ({ id, ...input }: LookupChange) => updateLookup(api, id, input),
    invalidates: ["lookups", "expenses"],
  });
}

export function useRemoveLookup(): UseMutationResult<Removal, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => removeLookup(api, id),
    invalidates: ["lookups"],
  });
}
