import type { BudgetStatus } from "@/api/generated/types.gen";
import type { Tone } from "@/theme";

export const BUDGET_TONES: Record<BudgetStatus, Tone> = {
  ok: "success",
  warning: "warning",
  exceeded: "danger",
};
