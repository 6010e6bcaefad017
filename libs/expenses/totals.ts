import Big from "big.js";

import type { Expense, UnsubmittedExpenses } from "@/api/generated/types.gen";
import { sumMoney } from "@/libs/money";

type CountedExpense = Pick<Expense, "state" | "baseAmount">;

/** `previous` is null for a new expense, and `record` for a deleted one. */
type ExpenseChange = { previous: CountedExpense | null; record: CountedExpense | null };

export function sumBaseAmounts(expenses: readonly Pick<Expense, "baseAmount">[]): string {
  return sumMoney(expenses.map((expense) => expense.baseAmount ?? 0));
}

export function adjustUnsubmittedTotals(
  totals: UnsubmittedExpenses,
  changes: readonly ExpenseChange[],
): UnsubmittedExpenses {
  const selectSide = (side: keyof ExpenseChange, state: Expense["state"]): CountedExpense[] =>
    changes.flatMap((change) => (change[side]?.state === state ? [change[side]] : []));
  const countChange = (state: Expense["state"]): number =>
    selectSide("record", state).length - selectSide("previous", state).length;
  const amountChange = new Big(sumBaseAmounts(selectSide("record", "draft"))).minus(
    sumBaseAmounts(selectSide("previous", "draft")),
  );
  return {
    draftCount: totals.draftCount + countChange("draft"),
    draftAmount: sumMoney([totals.draftAmount, amountChange]),
    deniedCount: totals.deniedCount + countChange("denied"),
  };
}
