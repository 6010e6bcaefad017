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

function dependsOnResources(query: Query, resources: readonly Resource[]): boolean {
  return resources.some(
    (resource) => query.queryKey[0] === resource || query.meta?.dependsOn?.includes(resource),
  );
}

/** Resolves when the mounted queries that depend on `resources` have been refetched. */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  const predicate = (query: Query): boolean => dependsOnResources(query, resources);
  // Invalidation alone lets a first load finish, although it may have started before the change.
  await queryClient.cancelQueries({ predicate, type: "active" });
  await queryClient.invalidateQueries({ predicate });
}

/** Discards running refetches, whose results may or may not contain a change that was just made. */
export function cancelRefetches(queryClient: QueryClient, resource: Resource): Promise<void> {
  return queryClient.cancelQueries({
    predicate: (query) => query.state.data !== undefined && dependsOnResources(query, [resource]),
  });
}
