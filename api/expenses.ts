import { REPEATABLE, type ApiClient } from "./client";
import type {
  Expense,
  ExpenseBatchResult,
  ExpenseDetail,
  ExpensePage,
  ExpenseUsage,
  ListExpensesData,
  SubmittedExpense,
} from "./generated/types.gen";
import {
  expenseBatchResultSchema,
  expenseDetailSchema,
  expensePageSchema,
  expenseSchema,
  expenseUsageListSchema,
  submittedExpenseSchema,
} from "./generated/zod.gen";

const MAXIMUM_BATCH_SIZE = 200;

export function listExpenses(
  api: ApiClient,
  query: ListExpensesData["query"],
): Promise<ExpensePage> {
  return api.get("/expenses", expensePageSchema, query);
}

export function getExpense(api: ApiClient, id: string): Promise<ExpenseDetail> {
  return api.get(`/expenses/${id}`, expenseDetailSchema);
}

export async function listExpenseUsage(api: ApiClient): Promise<ExpenseUsage[]> {
  return (await api.get("/expenses/usage", expenseUsageListSchema)).items;
}

export function submitExpense(api: ApiClient, id: string): Promise<SubmittedExpense> {
  return api.post(`/expenses/${id}/submit`, submittedExpenseSchema, undefined, REPEATABLE);
}

/** Submits any number of expenses, in batches of the size that the server accepts. */
export async function submitExpenses(api: ApiClient, ids: string[]): Promise<ExpenseBatchResult> {
  const results: ExpenseBatchResult[] = [];
  for (let start = 0; start < ids.length; start += MAXIMUM_BATCH_SIZE) {
    const batch = { ids: ids.slice(start, start + MAXIMUM_BATCH_SIZE) };
    results.push(await api.post("/expenses/submit", expenseBatchResultSchema, batch, REPEATABLE));
  }
  const warnings = results.flatMap((result) => result.budgetWarnings);
  const latestWarnings = new Map(warnings.map((warning) => [warning.projectId, warning]));
  return {
    submittedIds: results.flatMap((result) => result.submittedIds),
    refusals: results.flatMap((result) => result.refusals),
    budgetWarnings: [...latestWarnings.values()],
  };
}

export function withdrawExpense(api: ApiClient, id: string): Promise<Expense> {
  return api.post(`/expenses/${id}/withdraw`, expenseSchema, undefined, REPEATABLE);
}
