import type { Action, CurrentUser, Entity, Expense } from "@/api/generated/types.gen";

type ExpenseAbilities = Record<
  "canEdit" | "canDelete" | "canSubmit" | "canWithdraw" | "canDecide" | "canReopen" | "canCopy",
  boolean
>;

export function isEditableState(expense: Expense): boolean {
  return expense.state === "draft" || expense.state === "denied";
}

export function isInLockedPeriod(expense: Expense, { organization }: CurrentUser): boolean {
  return organization.lockDate !== null && expense.date <= organization.lockDate;
}

/** What the app offers for an expense. The server enforces the same rules. */
export function getExpenseAbilities(
  expense: Expense,
  currentUser: CurrentUser,
  can: (entity: Entity, action: Action) => boolean,
): ExpenseAbilities {
  const { user, isAdministrator } = currentUser;
  const isOwner = expense.userId === user.id;
  const actsForOwner = isOwner || (isAdministrator && !expense.userActive);
  const isEditable = isEditableState(expense);
  const isUnlocked = !isInLockedPeriod(expense, currentUser);
  const isSubmitter = can("expense", "add") || can("expense", "update");
  const isSettled = expense.reimbursementId !== null || expense.invoicedAt !== null;
  return {
    canEdit: isOwner && isEditable && isUnlocked && can("expense", "update"),
    canDelete: actsForOwner && isEditable && can("expense", "delete"),
    canSubmit: actsForOwner && isEditable && isUnlocked && isSubmitter,
    canWithdraw: isOwner && expense.state === "submitted" && isUnlocked && isSubmitter,
    canDecide: !isOwner && expense.state === "submitted" && can("expense", "approve"),
    canReopen: isAdministrator && expense.state === "approved" && isUnlocked && !isSettled,
    canCopy: can("expense", "add"),
  };
}
