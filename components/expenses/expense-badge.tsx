import type { ReactNode } from "react";

import { ApprovalStateBadge } from "@/components/approvals/approval-state-badge";
import { Badge } from "@/components/ui";
import type { ListedExpense } from "@/hooks/use-expenses";

/** The one label that says most about where an expense stands. */
export function ExpenseBadge({ expense }: { expense: ListedExpense }): ReactNode {
  if (expense.queueStatus === "rejected") return <Badge tone="danger" label="Needs attention" />;
  if (expense.queueStatus === "pendingUpload") {
    return <Badge tone="warning" label="Pending upload" />;
  }
  if (expense.reimbursementId) return <Badge tone="success" label="Paid" />;
  return <ApprovalStateBadge state={expense.state} imported={expense.imported} />;
}
