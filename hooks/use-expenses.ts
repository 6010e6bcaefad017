import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import { getExpense, listExpenses, listExpenseUsage } from "@/api/expenses";
import type {
  Expense,
  ExpenseDetail,
  ExpensePage,
  ExpenseUpdate,
  ExpenseUsage,
  UnsubmittedExpenses,
} from "@/api/generated/types.gen";
import { toAttributeFilters } from "@/libs/attribute-values";
import { compareNewestFirst } from "@/libs/entry-rules";
import { matchesExpenseFilter, type ExpenseFilter } from "@/libs/expenses/filter";
import { adjustUnsubmittedTotals } from "@/libs/expenses/totals";
import { applyQueuedDrafts, type QueuedDraft, type QueuedDraftStatus } from "@/sync/queued-drafts";

import { useApiClient } from "./use-api-client";
import { useQueuedDrafts } from "./use-drafts";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

// An expense carries names from these resources, and its flags depend on the organization's settings.
const EXPENSE_DEPENDENCIES = ["account", "lookups", "people", "projects"] as const;

const LIST_QUERY_KEY = ["expenses", "list"];

/** An expense with the state of the write to it that the server does not have yet, if any. */
export type ListedExpense = Expense & { queueStatus?: QueuedDraftStatus };

type ExpenseList = { query: PagedQuery<Expense>; expenses: ListedExpense[] };

/** The expenses that match `filter`, newest first, with queued writes applied. */
export function useExpenseList(filter: ExpenseFilter): ExpenseList {
  const api = useApiClient();
  const { attributes = {}, ...parameters } = filter;
  const query = usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: (cursor) =>
      listExpenses(api, { ...parameters, attribute: toAttributeFilters(attributes), cursor }),
    keepsPreviousItems: true,
    meta: { dependsOn: EXPENSE_DEPENDENCIES, isTransient: Boolean(filter.search) },
  });
  const drafts = useQueuedDrafts("expenses", query.dataUpdatedAt);

  const expenses = useMemo(() => {
    const listedDrafts = drafts.map((draft) => {
      const { record, status } = draft;
      const isListed = record !== null && matchesExpenseFilter(record, filter);
      return { ...draft, record: isListed ? { ...record, queueStatus: status } : null };
    });
    return applyQueuedDrafts<ListedExpense>(query.data ?? [], listedDrafts).sort(
      compareNewestFirst,
    );
  }, [drafts, filter, query.data]);

  return { query, expenses };
}

type CachedExpense = { expense: Expense; dataUpdatedAt: number };

/** The expense as the most recently fetched list has it, among those fetched after `fetchedAfter`. */
function findListedExpense(
  queryClient: QueryClient,
  id: string,
  fetchedAfter: number,
): CachedExpense | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ExpensePage>>({ queryKey: LIST_QUERY_KEY })
    .flatMap(([queryKey, data]) => {
      const dataUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      const expense = data?.pages.flatMap(({ items }) => items).find((item) => item.id === id);
      return expense && dataUpdatedAt > fetchedAfter ? [{ expense, dataUpdatedAt }] : [];
    })
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

export type ExpenseState = {
  query: UseQueryResult<ExpenseDetail>;
  /** Undefined until it is loaded, unless a cached list or a queued write holds it. */
  expense: ExpenseDetail | undefined;
  draft: QueuedDraft<ExpenseUpdate, Expense> | undefined;
};

/** One expense with its queued write applied. */
export function useExpense(id: string): ExpenseState {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const isUnsent = useQueuedDrafts("expenses", Infinity).some(
    (draft) => draft.id === id && draft.previous === null,
  );
  const query = useQuery({
    queryKey: ["expenses", "detail", id],
    queryFn: () => getExpense(api, id),
    enabled: !isUnsent,
    meta: { dependsOn: EXPENSE_DEPENDENCIES },
  });
  // A form reads its expense once, so it must not start from an older copy than the list showed.
  const listed = findListedExpense(queryClient, id, query.dataUpdatedAt);
  const draft = useQueuedDrafts("expenses", (listed ?? query).dataUpdatedAt).find(
    (draft) => draft.id === id,
  );
  const { history = [], lacksApprover = false } = query.data ?? {};
  const record = draft?.record ?? listed?.expense ?? query.data;
  const expense = record && {
    ...record,
    history,
    lacksApprover: lacksApprover && record.state === "submitted",
  };
  return { query, expense, draft };
}

type UsageState = { usage: ExpenseUsage[]; isLoading: boolean };

/** The choices in the user's latest expenses, queued ones included; the last one is first. */
export function useExpenseUsage(): UsageState {
  const api = useApiClient();
  const query = useQuery({
    queryKey: ["expenses", "usage"],
    queryFn: () => listExpenseUsage(api),
    meta: { isNeededOffline: true },
  });
  const queuedUsage = useQueuedDrafts("expenses", query.dataUpdatedAt).flatMap(
    ({ record, previous }) => (record && !previous ? [{ ...record, useCount: 1 }] : []),
  );
  return { usage: [...queuedUsage.reverse(), ...(query.data ?? [])], isLoading: query.isLoading };
}

/** Applies queued writes to totals that the server computed at `dataUpdatedAt`. */
export function useUnsubmittedExpenses(
  totals: UnsubmittedExpenses,
  dataUpdatedAt: number,
): UnsubmittedExpenses {
  return adjustUnsubmittedTotals(totals, useQueuedDrafts("expenses", dataUpdatedAt));
}
