import type { Expense } from "@/api/generated/types.gen";

import type { Account } from "./accounts";
import { createExpense } from "./expenses";

export async function submitExpense(
  owner: Account,
  values: Parameters<typeof createExpense>[1],
): Promise<Expense> {
  const { id } = await createExpense(owner, values);
  return owner.api.post(`/expenses/${id}/submit`);
}

export async function approveExpense(approver: Account, { id, version }: Expense): Promise<void> {
  await approver.api.post(`/expenses/${id}/approve`, { version });
}
