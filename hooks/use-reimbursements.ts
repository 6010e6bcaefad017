import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type { OwedSummary, Reimbursement, ReimbursementCreate } from "@/api/generated/types.gen";
import {
  createReimbursement,
  getOwedSummary,
  getReimbursement,
  listReimbursements,
} from "@/api/reimbursements";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

export function useOwedSummaryQuery(): UseQueryResult<OwedSummary> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["reimbursements", "owed"],
    queryFn: () => getOwedSummary(api),
    meta: { dependsOn: ["expenses", "lookups"] },
  });
}

export function useReimbursementsQuery(): PagedQuery<Reimbursement> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["reimbursements", "list"],
    fetchPage: (cursor) => listReimbursements(api, cursor),
  });
}

export function useReimbursementQuery(id: string): UseQueryResult<Reimbursement> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["reimbursements", "detail", id],
    queryFn: () => getReimbursement(api, id),
  });
}

export function useCreateReimbursement(): UseMutationResult<
  Reimbursement,
  Error,
  ReimbursementCreate
> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (input: ReimbursementCreate) => createReimbursement(api, input),
    invalidates: ["reimbursements", "expenses"],
  });
}
