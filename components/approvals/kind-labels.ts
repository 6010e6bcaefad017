import type { ApprovalKind } from "@/api/generated/types.gen";

export const KIND_LABELS: Record<ApprovalKind, string> = {
  expense: "Expense",
  timesheet: "Timesheet",
};
