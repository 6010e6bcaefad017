import type { ReactNode } from "react";

import type { ApprovalState } from "@/api/generated/types.gen";
import { Badge } from "@/components/ui";
import type { Tone } from "@/theme";

const STATE_BADGES: Record<ApprovalState, { label: string; tone: Tone }> = {
  draft: { label: "Draft", tone: "neutral" },
  submitted: { label: "Submitted", tone: "primary" },
  approved: { label: "Approved", tone: "success" },
  denied: { label: "Denied", tone: "danger" },
};

type ApprovalStateBadgeProps = { state: ApprovalState; imported?: boolean };

export function ApprovalStateBadge({ state, imported }: ApprovalStateBadgeProps): ReactNode {
  // A reopened import goes through the states like any other item.
  if (imported && state === "approved") return <Badge label="Imported" />;
  return <Badge {...STATE_BADGES[state]} />;
}
