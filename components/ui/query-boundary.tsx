import type { ReactNode } from "react";

import { getErrorDetails } from "@/libs/error-messages";

import { ListSkeleton } from "./skeleton";
import { ErrorState, OfflineState } from "./states";

/** The part of a TanStack Query result that decides what a screen shows. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
};

/** Cached data outlives a failed refresh, unless the server says that it may no longer be seen. */
export function isAccessLost(query: QueryState<unknown>): boolean {
  const { code, status } = getErrorDetails(query.error);
  return code === "permission_denied" || status === 404;
}

type QueryBoundaryProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const retryQuery = (): void => void query.refetch();

  if (query.data !== undefined && !isAccessLost(query)) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={retryQuery} />;
  if (query.isPaused) return <OfflineState onRetry={retryQuery} />;
  return skeleton;
}
