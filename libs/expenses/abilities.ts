import type { Action, CurrentUser, Entity, Expense } from "@/api/generated/types.gen";

import { isEditable, isLocked } from "../entry-rules";

type ExpenseAbilities = Record<
  "canEdit" | "canDelete" | "canSubmit" | "canWithdraw" | "canDecide" | "canReopen" | "canCopy",
  boolean
>;

/** What the app offers for an expense. The server enforces the same rules. */
export function getExpenseAbilities(
  expense: Expense,
  currentUser: CurrentUser,
  can: (entity: Entity, action: Action) => boolean,
): ExpenseAbilities {
  const { user, organization, isAdministrator } = currentUser;
  const isOwner = expense.userId === user.id;
  const actsForOwner = isOwner || (isAdministrator && !expense.userActive);

  const isUnlocked = !isLocked(expense.date, organization.lockDate);
  const isSubmitter = can("expense", "add") || can("expense", "update");
  const isSettled = expense.reimbursementId !== null || expense.invoicedAt !== null;
  return {
    canEdit: isOwner && isEditable(expense) && isUnlocked && can("expense", "update"),
    canDelete: actsForOwner && isEditable(expense) && can("expense", "delete"),
    canSubmit: actsForOwner && isEditable(expense) && isUnlocked && isSubmitter,
    canWithdraw: isOwner && expense.state === "submitted" && isUnlocked && isSubmitter,
    canDecide: !isOwner && expense.state === "submitted" && can("expense", "approve"),
    canReopen: isAdministrator && expense.state === "approved" && isUnlocked && !isSettled,
    canCopy: can("expense", "add"),
  };
}
