import { useState, type ReactNode } from "react";

import type { DecisionTarget } from "@/api/approvals";
import { hasErrorCode } from "@/api/errors";
import type { ApprovalKind } from "@/api/generated/types.gen";
import { useOutcome } from "@/components/ui";
import { useDenyItem } from "@/hooks/use-approvals";

import { KIND_LABELS } from "./kind-labels";
import { ReasonSheet } from "./reason-sheet";

const SUGGESTED_REASONS: Record<ApprovalKind, string[]> = {
  expense: ["No receipt", "Wrong project", "Wrong amount", "Duplicate"],
  timesheet: ["Hours are missing", "Wrong project", "Notes are missing"],
};

type DenySheetProps = {
  item: DecisionTarget;
  subject: string;
  onDenied?: () => void;
  onClose: () => void;
};

export function DenySheet({ item, subject, onDenied, onClose }: DenySheetProps): ReactNode {
  // A live update can change the item behind the sheet. The denial is for the version that was seen.
  const [seenItem] = useState(item);
  const denial = useDenyItem(seenItem);
  const { showSuccess, showError } = useOutcome();

  const denyItem = async (reason: string): Promise<void> => {
    try {
      await denial.mutateAsync(reason);
    } catch (error) {
      // Retrying cannot succeed, so the sheet closes and uncovers the changed item.
      if (hasErrorCode(error, "stale_version")) return showError(error);
      throw error;
    }
    showSuccess(`${KIND_LABELS[item.kind]} denied`);
    onDenied?.();
  };

  return (
    <ReasonSheet
      title={`Deny ${item.kind}`}
      description={`${subject}. They will see your reason, and can edit and submit it again.`}
      actionLabel="Deny"
      suggestions={SUGGESTED_REASONS[item.kind]}
      onSubmit={denyItem}
      onClose={onClose}
    />
  );
}
