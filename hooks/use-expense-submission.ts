import { useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { getExpense, submitExpense, submitExpenses, withdrawExpense } from "@/api/expenses";
import type {
  Expense,
  ExpenseBatchResult,
  ExpenseDetail,
  ExpenseFlag,
  SubmittedExpense,
} from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useDraftActions } from "./use-drafts";
import { getExpenseQueryKey } from "./use-expenses";
import { useOnlineMutation } from "./use-online-mutation";

/** Returns a function that shows the server's copy of an expense before the queries are refetched. */
function useStoreExpense(): (expense: Expense) => void {
  const queryClient = useQueryClient();
  const drafts = useDraftActions("expenses");
  return (expense) => {
    drafts.updateSyncedRecords(({ id }) => id === expense.id, expense);
    queryClient.setQueryData<ExpenseDetail>(
      getExpenseQueryKey(expense.id),
      (detail) => detail && { ...detail, ...expense },
    );
  };
}

export function useSubmitExpense(): UseMutationResult<SubmittedExpense, Error, string> {
  const api = useApiClient();
  const drafts = useDraftActions("expenses");
  return useOnlineMutation({
    mutationFn: async (id: string) => {
      await drafts.waitUntilSynced([id]);
      return submitExpense(api, id);
    },
    onSuccess: useStoreExpense(),
    invalidates: ["expenses"],
  });
}

export function useSubmitExpenses(): UseMutationResult<ExpenseBatchResult, Error, string[]> {
  const api = useApiClient();
  const drafts = useDraftActions("expenses");
  return useOnlineMutation({
    mutationFn: async (ids: string[]) => {
      await drafts.waitUntilSynced(ids);
      return submitExpenses(api, ids);
    },
    onSuccess: ({ submittedIds }) =>
      drafts.updateSyncedRecords(({ id }) => submittedIds.includes(id), {
        state: "submitted",
        reason: null,
      }),
    invalidates: ["expenses"],
  });
}

export function useWithdrawExpense(): UseMutationResult<Expense, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => withdrawExpense(api, id),
    onSuccess: useStoreExpense(),
    invalidates: ["expenses"],
  });
}

/** Returns a function that waits for an expense's queued writes and then fetches its flags. */
export function useFetchExpenseFlags(): (id: string) => Promise<ExpenseFlag[]> {
  const api = useApiClient();
  const drafts = useDraftActions("expenses");
  return async (id) => {
    await drafts.waitUntilSynced([id]);
    return (await getExpense(api, id)).flags;
  };
}
