import type { ReactNode } from "react";

import { ApprovalQueue } from "@/components/approvals/approval-queue";

export default function ApprovalsScreen(): ReactNode {
  return <ApprovalQueue />;
}
