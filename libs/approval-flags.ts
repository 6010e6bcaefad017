import type { ApprovalItem, BudgetUsage } from "@/api/generated/types.gen";

import { listBudgetLabels, type BudgetLabel } from "./budget-text";

/** Labels the budgets that `item` counts toward and that are at 90% or more. */
export function listItemBudgetLabels(item: ApprovalItem, budgets: BudgetUsage[]): BudgetLabel[] {
  const findBudget = (projectId: string): BudgetUsage | undefined =>
    budgets.find((budget) => budget.projectId === projectId);

  if (item.expense) {
    const money = findBudget(item.expense.projectId)?.money ?? null;
    return listBudgetLabels({ money, hours: null });
  }
  const projects = item.timesheet?.projects ?? [];
  return projects.flatMap(({ projectId, projectName }) => {
    const { money = null, hours = null } = findBudget(projectId) ?? {};
    return listBudgetLabels({ money: money?.includesTime ? money : null, hours }).map(
      ({ label, status }) => ({
        label: projects.length > 1 ? `${projectName}: ${label}` : label,
        status,
      }),
    );
  });
}

/** A budget warning counts as a flag, because the card shows it as one. */
export function isFlagged(item: ApprovalItem, budgets: BudgetUsage[]): boolean {
  return Boolean(item.expense?.flags.length) || listItemBudgetLabels(item, budgets).length > 0;
}
