import type { BudgetUsage } from "@/api/generated/types.gen";
import { useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { describeBudgetWarning } from "@/libs/budget-text";

/** Confirms a submission with `message`, and warns about each budget that it left at 90% or more. */
export function useSubmitOutcome(): (message: string, budgetWarnings: BudgetUsage[]) => void {
  const { baseCurrency } = useCurrentUser().organization;
  const { showSuccess, showWarning } = useOutcome();
  return (message, budgetWarnings) => {
    if (budgetWarnings.length === 0) return showSuccess(message);
    const warnings = budgetWarnings.map(
      (budget) => `${budget.projectName}: ${describeBudgetWarning(budget, baseCurrency)}`,
    );
    showWarning([message, ...warnings].join("\n"));
  };
}
