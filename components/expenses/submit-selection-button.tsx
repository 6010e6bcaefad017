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

export function SubmitSelectionButton(props: SubmitSelectionButtonProps): ReactNode {
  const { expenses, onSubmitted } = props;
  const { baseCurrency } = useCurrentUser().organization;
  const { submitExpenses, isSubmitting } = useSubmitWithOutcome();
  const { showError } = useOutcome();
  const total = formatMoney(sumBaseAmounts(expenses), baseCurrency);
  return (
    <Button
      label={
        expenses.length === 0
          ? "Select expenses to submit"
          : `Submit ${formatCount(expenses.length, "expense")} · ${total}`
      }
      disabled={expenses.length === 0}
      loading={isSubmitting}
      onPress={() => submitExpenses(expenses.map(({ id }) => id)).then(onSubmitted, showError)}
    />
  );
}
