import type { ReactNode } from "react";

import type { BudgetUsage } from "@/api/generated/types.gen";
import { Banner } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { describeBudgetWarning } from "@/libs/budget-text";

import { BUDGET_TONES } from "./budget-tones";

type BudgetBannerProps = {
  budget: BudgetUsage;
  runOutDate?: string | null;
  showsProjectName?: boolean;
};

export function BudgetBanner({
  budget,
  runOutDate,
  showsProjectName,
}: BudgetBannerProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  if (budget.status === "ok") return null;

  const warning = describeBudgetWarning(budget, baseCurrency, runOutDate);
  const message = showsProjectName ? `${budget.projectName}: ${warning}` : warning;
  return <Banner tone={BUDGET_TONES[budget.status]} message={message} />;
}
