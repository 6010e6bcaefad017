import type { UseMutationResult } from "@tanstack/react-query";

import { getExpense, submitExpense, submitExpenses, withdrawExpense } from "@/api/expenses";
import type {
  Expense,
  ExpenseBatchResult,
  ExpenseFlag,
  SubmittedExpense,
} from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useDraftActions } from "./use-drafts";
import { useOnlineMutation } from "./use-online-mutation";

export function useSubmitExpense(): UseMutationResult<SubmittedExpense, Error, string> {
  const api = useApiClient();
  const drafts = useDraftActions("expenses");
  return useOnlineMutation({
    mutationFn: async (id: string) => {
      await drafts.waitUntilSynced([id]);
      return submitExpense(api, id);
    },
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
    invalidates: ["expenses"],
  });
}

export function useWithdrawExpense(): UseMutationResult<Expense, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => withdrawExpense(api, id),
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
