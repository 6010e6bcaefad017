import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type { OpenItems } from "@/api/generated/types.gen";
import { getOpenItems, setLockDate } from "@/api/month-close";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useOpenItemsQuery(endDate: string): UseQueryResult<OpenItems> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["expenses", "openItems", endDate],
    queryFn: () => getOpenItems(api, endDate),
    meta: { dependsOn: ["time", "reimbursements"] },
  });
}

export function useSetLockDate(): UseMutationResult<void, Error, string | null> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (lockDate: string | null) => setLockDate(api, lockDate),
    invalidates: ["account"],
  });
}
