import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";

import { invalidateResources, type Resource } from "@/sync/resources";

interface OnlineMutationOptions<TData, TVariables, TContext> extends Omit<
  UseMutationOptions<TData, Error, TVariables, TContext>,
  "networkMode"
> {
  invalidates?: readonly Resource[];
}

/** A write that is never queued. Without a connection the API client rejects it at once. */
export function useOnlineMutation<TData, TVariables = void, TContext = unknown>({
  invalidates = [],
  onSettled,
  ...options
}: OnlineMutationOptions<TData, TVariables, TContext>): UseMutationResult<
  TData,
  Error,
  TVariables,
  TContext
> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    networkMode: "always",
    onSettled: (...parameters) => {
      // Also after a failure: a refusal often means that the screen shows outdated data.
      void invalidateResources(queryClient, invalidates);
      return onSettled?.(...parameters);
    },
  });
}
