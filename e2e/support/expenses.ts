import type { Expense, ExpenseCreate, LookupPage } from "@/api/generated/types.gen";

import type { Account } from "./accounts";

export function getUtcToday(): string {
  return new Date().toISOString().slice(0, 10);
}

/** The body of today's 50.00 USD meal. */
export async function buildExpenseBody(
  account: Account,
  values: Partial<ExpenseCreate> & { projectId: string },
): Promise<ExpenseCreate> {
  const types = await account.api.get<LookupPage>("/lookups?kind=expenseType");
  const typeId = types.items.find(({ name }) => name === "Meals")!.id;
  return { typeId, date: getUtcToday(), amount: "50.00", currency: "USD", ...values };
}

export async function createExpense(
  account: Account,
  values: Partial<ExpenseCreate> & { projectId: string },
): Promise<Expense> {
  return account.api.post("/expenses", await buildExpenseBody(account, values));
}
