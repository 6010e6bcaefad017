import type { ReactNode } from "react";

import type { Expense } from "@/api/generated/types.gen";
import { Button, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { sumBaseAmounts } from "@/libs/expenses/totals";
import { formatCount, formatMoney } from "@/libs/number-format";

import { useSubmitWithOutcome } from "./use-submit-with-outcome";

type SubmitSelectionButtonProps = {
  expenses: readonly Expense[];
  onSubmitted: (refusedIds: string[]) => void;
};

function describeSelection(expenses: readonly Expense[], baseCurrency: string): string {
  if (expenses.length === 0) return "Select expenses to submit";
  const label = `Submit ${formatCount(expenses.length, "expense")}`;
  const hasTotal = expenses.every(({ baseAmount }) => baseAmount !== null);
  return hasTotal ? `${label} · ${formatMoney(sumBaseAmounts(expenses), baseCurrency)}` : label;
}

export function SubmitSelectionButton(props: SubmitSelectionButtonProps): ReactNode {
  const { expenses, onSubmitted } = props;
  const { baseCurrency } = useCurrentUser().organization;
  const { submitExpenses, isSubmitting } = useSubmitWithOutcome();
  const { showError } = useOutcome();
  return (
    <Button
      label={describeSelection(expenses, baseCurrency)}
      disabled={expenses.length === 0}
      loading={isSubmitting}
      onPress={() => submitExpenses(expenses.map(({ id }) => id)).then(onSubmitted, showError)}
    />
  );
}
