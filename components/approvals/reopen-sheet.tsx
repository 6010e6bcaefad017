import type { ReactNode } from "react";

import type { ItemReference } from "@/api/approvals";
import type { ApprovalKind } from "@/api/generated/types.gen";
import { useOutcome } from "@/components/ui";
import { useReopenItem } from "@/hooks/use-approvals";

import { KIND_LABELS } from "./kind-labels";
import { ReasonSheet } from "./reason-sheet";

const SUGGESTED_REASONS: Record<ApprovalKind, string[]> = {
  expense: ["Approved by mistake", "Wrong project", "Wrong amount"],
  timesheet: ["Approved by mistake", "Wrong project", "Wrong hours"],
};

type ReopenSheetProps = ItemReference & { onReopened?: () => void; onClose: () => void };

export function ReopenSheet({ kind, id, onReopened, onClose }: ReopenSheetProps): ReactNode {
  const reopening = useReopenItem({ kind, id });
  const { showSuccess } = useOutcome();

  const reopenItem = async (reason: string): Promise<void> => {
    await reopening.mutateAsync(reason);
    showSuccess(`${KIND_LABELS[kind]} reopened`);
    onReopened?.();
  };

  return (
    <ReasonSheet
      title={`Reopen ${kind}`}
      description="It goes back to its owner as a draft, with your reason. It no longer counts in budgets and reports until it is submitted again."
      actionLabel="Reopen"
      suggestions={SUGGESTED_REASONS[kind]}
      onSubmit={reopenItem}
      onClose={onClose}
    />
  );
}
