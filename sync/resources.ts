import type { Query, QueryClient } from "@tanstack/react-query";
import { z } from "zod";

/** The server's names for the kinds of data that it announces changes to. */
export const resourceSchema = z.enum([
  "account",
  "branding",
  "customAttributes",
  "customers",
  "deliveries",
  "devices",
  "expenses",
  "favorites",
  "fxRates",
  "lookups",
  "people",
  "projects",
  "reimbursements",
  "tasks",
  "time",
]);

export type Resource = z.infer<typeof resourceSchema>;

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: {
      /** The resources that invalidate the query, besides the first element of its key. */
      dependsOn?: readonly Resource[];
      /** Persists the query ahead of the others when the stored cache is full. */
      isNeededOffline?: boolean;
      /** Never persists the query. */
      isTransient?: boolean;
    };
  }
}

export function dependsOnResources(query: Query, resources: readonly Resource[]): boolean {
  return resources.some(
    (resource) => query.queryKey[0] === resource || query.meta?.dependsOn?.includes(resource),
  );
}

/** Resolves when the mounted queries that depend on `resources` have been refetched. */
export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => dependsOnResources(query, resources),
  });
}
