import { router } from "expo-router";

import type { Expense } from "@/api/generated/types.gen";
import { useAddFavorite } from "@/components/favorites/use-add-favorite";
import { useConfirmedAction, useOutcome, type Action, type MenuAction } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useDraftActions } from "@/hooks/use-drafts";
import { useWithdrawExpense } from "@/hooks/use-expense-submission";
import { getExpenseAbilities } from "@/libs/expenses/abilities";
import { buildExpensePreset } from "@/libs/expenses/preset";
import { formatExpenseAmount, getExpenseTitle } from "@/libs/expenses/text";

import { useSubmitWithOutcome } from "./use-submit-with-outcome";

/** Each action is false when the user may not take it. */
type ExpenseActions = Record<
  "edit" | "submit" | "withdraw" | "duplicate" | "saveFavorite" | "remove",
  (Action & MenuAction) | false
>;

export function useExpenseActions(expense: Expense, onDeleted?: () => void): ExpenseActions {
  const { id } = expense;
  const currentUser = useCurrentUser();
  const { organization } = currentUser;
  const abilities = getExpenseAbilities(expense, currentUser, useCan());
  const drafts = useDraftActions("expenses");
  const { submitExpense, isSubmitting } = useSubmitWithOutcome();
  const withdrawal = useWithdrawExpense();
  const addFavorite = useAddFavorite();
  const runConfirmed = useConfirmedAction();
  const { showSuccess, showError } = useOutcome();
  const title = getExpenseTitle(expense);

  function withdrawExpense(): void {
    withdrawal.mutateAsync(id).then(() => showSuccess("Withdrawn. It's a draft again."), showError);
  }

  async function deleteExpense(): Promise<void> {
    const isDeleted = await runConfirmed({
      title: "Delete this expense?",
      message: `${title}, ${formatExpenseAmount(expense, organization.baseCurrency)}. This can't be undone.`,
      confirmLabel: "Delete",
      run: () => drafts.remove(expense),
      successMessage: "Expense deleted",
    });
    if (isDeleted) onDeleted?.();
  }

  function saveFavorite(): void {
    addFavorite({ name: title, expense: buildExpensePreset(expense, organization) });
  }

  return {
    edit: abilities.canEdit && {
      label: "Edit",
      onPress: () => router.push({ pathname: "/expense-form", params: { id } }),
    },
    submit: abilities.canSubmit && {
      label: expense.state === "denied" ? "Submit again" : "Submit",
      loading: isSubmitting,
      onPress: () => void submitExpense(id).catch(showError),
    },
    withdraw: abilities.canWithdraw && {
      label: "Withdraw",
      loading: withdrawal.isPending,
      onPress: withdrawExpense,
    },
    duplicate: abilities.canCopy && {
      label: "Duplicate",
      onPress: () => router.push({ pathname: "/expense-form", params: { duplicateId: id } }),
    },
    saveFavorite: abilities.canCopy && { label: "Save as favorite", onPress: saveFavorite },
    remove: abilities.canDelete && { label: "Delete", destructive: true, onPress: deleteExpense },
  };
}
