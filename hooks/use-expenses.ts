import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { getExpense, listExpenses, listExpenseUsage } from "@/api/expenses";
import type {
  Expense,
  ExpenseDetail,
  ExpenseUpdate,
  ExpenseUsage,
  UnsubmittedExpenses,
} from "@/api/generated/types.gen";
import { toAttributeFilters } from "@/libs/attribute-values";
import { compareNewestFirst } from "@/libs/entry-rules";
import { matchesExpenseFilter, type ExpenseFilter } from "@/libs/expenses/filter";
import { adjustUnsubmittedTotals } from "@/libs/expenses/totals";
import { findNewestCopy, listCachedRecords } from "@/sync/cached-records";
import { applyQueuedDrafts, type QueuedDraft, type QueuedDraftStatus } from "@/sync/queued-drafts";

import { useApiClient } from "./use-api-client";
import { useQueuedDrafts } from "./use-drafts";
import { selectItems, usePagedQuery, type PagedQuery } from "./use-paged-query";

// An expense carries names from these resources, and its flags depend on the organization's settings.
const EXPENSE_DEPENDENCIES = ["account", "lookups", "people", "projects"] as const;

const LIST_QUERY_KEY = ["expenses", "list"];

export function getExpenseQueryKey(id: string): string[] {
  return ["expenses", "detail", id];
}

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
  const queryKey = getExpenseQueryKey(id);
  const query = useQuery({
    queryKey,
    queryFn: () => getExpense(api, id),
    enabled: !isUnsent,
    meta: { dependsOn: EXPENSE_DEPENDENCIES },
  });
  const copy = findNewestCopy(
    [
      ...listCachedRecords(queryClient, queryKey, (detail: Expense) => [detail]),
      ...listCachedRecords(queryClient, LIST_QUERY_KEY, selectItems<Expense>),
    ],
    id,
  );
  const draft = useQueuedDrafts("expenses", copy?.dataUpdatedAt ?? 0).find(
    (draft) => draft.id === id,
  );
  const { history = [], lacksApprover = false } = query.data ?? {};
  const record = draft?.record ?? copy?.record;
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
