import { REPEATABLE, type ApiClient } from "./client";
import type { Currency, Lookup, LookupCreate, LookupUpdate, Removal } from "./generated/types.gen";
import {
  currencyPageSchema,
  lookupPageSchema,
  lookupSchema,
  removalSchema,
} from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listLookups(api: ApiClient): Promise<Lookup[]> {
  return getAllItems(api, "/lookups", lookupPageSchema);
}

export function createLookup(api: ApiClient, input: LookupCreate): Promise<Lookup> {
  return api.post("/lookups", lookupSchema, input, REPEATABLE);
}

export function updateLookup(api: ApiClient, id: string, input: LookupUpdate): Promise<Lookup> {
  return api.put(`/lookups/${id}`, lookupSchema, input);
}

export function removeLookup(api: ApiClient, id: string): Promise<Removal> {
  return api.delete(`/lookups/${id}`, removalSchema);
}

export async function listCurrencies(api: ApiClient): Promise<Currency[]> {
  const page = await api.get("/currencies", currencyPageSchema, undefined, { isAnonymous: true });
  return page.items;
}
