import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import {
  approveItem,
  approveItems,
  denyItem,
  getApprovalSummary,
  getApprovalWarnings,
  listAllApprovals,
  listApprovals,
  reopenItem,
  type DecisionTarget,
  type ItemReference,
} from "@/api/approvals";
import type {
  ApprovalItem,
  ApprovalKind,
  ApprovalPage,
  ApprovalSummary,
  ApprovalWarnings,
  BatchApprovalResult,
} from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

const QUEUE_KEY = ["expenses", "approvalQueue"];
const RESOURCES_BY_KIND = { expense: ["expenses"], timesheet: ["time"] } as const;

export function useApprovalsQuery(kind: ApprovalKind | null): PagedQuery<ApprovalItem> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...QUEUE_KEY, kind],
    fetchPage: (cursor) => listApprovals(api, kind, cursor),
    meta: { dependsOn: ["time", "projects"] },
  });
}

export function useApprovalSummaryQuery(): UseQueryResult<ApprovalSummary> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["expenses", "approvalSummary"],
    queryFn: () => getApprovalSummary(api),
    meta: { dependsOn: ["time", "projects"] },
  });
}

export function useApprovalWarningsQuery(): UseQueryResult<ApprovalWarnings> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["expenses", "approvalWarnings"],
    queryFn: () => getApprovalWarnings(api),
    meta: { dependsOn: ["time", "projects", "people"] },
  });
}

/** Reads the whole queue on demand, including the pages that the list has not loaded. */
export function useLoadAllApprovals(): UseMutationResult<
  ApprovalItem[],
  Error,
  ApprovalKind | null
> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (kind: ApprovalKind | null) => listAllApprovals(api, kind),
  });
}

/** Takes decided items out of the cached queue, so that their cards leave before the refetch. */
function useRemoveFromQueue(): (ids: string[]) => void {
  const queryClient = useQueryClient();
  return (ids) =>
    queryClient.setQueriesData<InfiniteData<ApprovalPage>>(
      { queryKey: QUEUE_KEY },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            items: page.items.filter((item) => !ids.includes(item.id)),
          })),
        },
    );
}

export function useApproveItem(item: DecisionTarget): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  const removeFromQueue = useRemoveFromQueue();
  return useOnlineMutation({
    mutationFn: () => approveItem(api, item),
    onSuccess: () => removeFromQueue([item.id]),
    invalidates: RESOURCES_BY_KIND[item.kind],
  });
}

export function useDenyItem(item: DecisionTarget): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const removeFromQueue = useRemoveFromQueue();
  return useOnlineMutation({
    mutationFn: (reason: string) => denyItem(api, item, reason),
    onSuccess: () => removeFromQueue([item.id]),
    invalidates: RESOURCES_BY_KIND[item.kind],
  });
}

export function useReopenItem(item: ItemReference): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (reason: string) => reopenItem(api, item, reason),
    invalidates: RESOURCES_BY_KIND[item.kind],
  });
}

export function useApproveItems(): UseMutationResult<BatchApprovalResult, Error, DecisionTarget[]> {
  const api = useApiClient();
  const removeFromQueue = useRemoveFromQueue();
  return useOnlineMutation({
    mutationFn: (items: DecisionTarget[]) => approveItems(api, items),
    onSuccess: (result) => removeFromQueue(result.approvedIds),
    invalidates: ["expenses", "time"],
  });
}
