import type { ApprovalItem, ApprovalKind, BudgetUsage } from "@/api/generated/types.gen";
import { useConfirm, useOutcome } from "@/components/ui";
import { useApproveItems, useLoadAllApprovals } from "@/hooks/use-approvals";
import { useCurrentUser } from "@/hooks/use-current-user";
import { isFlagged } from "@/libs/approval-flags";
import { formatDuration } from "@/libs/duration-format";
import { getMessageForCode } from "@/libs/error-messages";
import { sumMoney } from "@/libs/money";
import { formatCount, formatInteger, formatMoney } from "@/libs/number-format";

/** "2 expenses for $486.20 and 1 timesheet with 38h 30m" */
function describeItems(items: ApprovalItem[], currency: string): string {
  const amounts = items.flatMap(({ expense }) => expense?.baseAmount ?? []);
  const durations = items.flatMap(({ timesheet }) => timesheet?.totalMinutes ?? []);
  const totalMinutes = durations.reduce((sum, minutes) => sum + minutes, 0);
  return [
    amounts.length > 0 &&
      `${formatCount(amounts.length, "expense")} for ${formatMoney(sumMoney(amounts), currency)}`,
    durations.length > 0 &&
      `${formatCount(durations.length, "timesheet")} with ${formatDuration(totalMinutes)}`,
  ]
    .filter(Boolean)
    .join(" and ");
}

type BatchApproval = {
  /** Resolves to whether the server answered. */
  approveItems: (items: ApprovalItem[]) => Promise<boolean>;
  approveUnflagged: (kind: ApprovalKind | null, budgets: BudgetUsage[]) => Promise<void>;
  isPending: boolean;
};

export function useBatchApproval(): BatchApproval {
  const { baseCurrency } = useCurrentUser().organization;
  const approval = useApproveItems();
  const queueLoad = useLoadAllApprovals();
  const confirm = useConfirm();
  const { showSuccess, showWarning, showError } = useOutcome();

  const approveItems = async (items: ApprovalItem[]): Promise<boolean> => {
    try {
      const { approvedIds, refusals } = await approval.mutateAsync(items);
      const [refusal] = refusals;
      if (refusal) {
        const counts = `${formatInteger(approvedIds.length)} approved, ${formatInteger(refusals.length)} skipped.`;
        showWarning(`${counts} ${getMessageForCode(refusal.code)}`);
      } else {
        showSuccess(`${formatCount(approvedIds.length, "item")} approved`);
      }
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };

  const approveUnflagged = async (
    kind: ApprovalKind | null,
    budgets: BudgetUsage[],
  ): Promise<void> => {
    const allItems = await queueLoad.mutateAsync(kind).catch(showError);
    if (!allItems) return;
    const items = allItems.filter((item) => !isFlagged(item, budgets));
    if (items.length === 0) return showWarning("Everything that is left has a flag.");

    const flaggedCount = allItems.length - items.length;
    const remainder =
      flaggedCount > 0
        ? ` ${formatCount(flaggedCount, "flagged item stays", "flagged items stay")} in the queue.`
        : "";
    const isConfirmed = await confirm({
      title: `Approve ${formatCount(items.length, "item")}?`,
      message: `${describeItems(items, baseCurrency)}.${remainder}`,
      confirmLabel: "Approve",
    });
    if (isConfirmed) await approveItems(items);
  };

  return { approveItems, approveUnflagged, isPending: approval.isPending || queueLoad.isPending };
}
