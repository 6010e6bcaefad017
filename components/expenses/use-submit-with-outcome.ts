import { useSubmitOutcome } from "@/components/budgets/use-submit-outcome";
import { useOutcome } from "@/components/ui";
import { useSubmitExpense, useSubmitExpenses } from "@/hooks/use-expense-submission";
import { getMessageForCode } from "@/libs/error-messages";
import { formatCount } from "@/libs/number-format";

type Submission = {
  submitExpense: (id: string) => Promise<void>;
  /** Resolves to the ids that the server refused. */
  submitExpenses: (ids: string[]) => Promise<string[]>;
  isSubmitting: boolean;
};

/** Submits and reports the outcome, budget warnings included. Both functions reject on failure. */
export function useSubmitWithOutcome(): Submission {
  const singleMutation = useSubmitExpense();
  const batchMutation = useSubmitExpenses();
  const showSubmitted = useSubmitOutcome();
  const { showWarning } = useOutcome();

  async function submitExpense(id: string): Promise<void> {
    const { budgetWarnings, lacksApprover } = await singleMutation.mutateAsync(id);
    const message = lacksApprover
      ? "Expense submitted. Nobody else can approve it until an approver is invited."
      : "Expense submitted";
    showSubmitted(message, budgetWarnings);
  }

  async function submitExpenses(ids: string[]): Promise<string[]> {
    const { submittedIds, refusals, budgetWarnings } = await batchMutation.mutateAsync(ids);
    if (submittedIds.length > 0) {
      showSubmitted(`${formatCount(submittedIds.length, "expense")} submitted`, budgetWarnings);
    }
    if (refusals.length > 0) {
      const reasons = new Set(refusals.map((refusal) => getMessageForCode(refusal.code)));
      const summary = `${formatCount(refusals.length, "expense")} not submitted.`;
      showWarning([summary, ...reasons].join(" "));
    }
    return refusals.map((refusal) => refusal.id);
  }

  return {
    submitExpense,
    submitExpenses,
    isSubmitting: singleMutation.isPending || batchMutation.isPending,
  };
}
