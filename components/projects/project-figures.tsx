import type { ReactNode } from "react";

import type { ProjectSummary } from "@/api/generated/types.gen";
import { BudgetBanner } from "@/components/budgets/budget-banner";
import { HoursBudgetCard, SpendCard } from "@/components/budgets/budget-cards";
import { Stack, StatTile } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { formatDuration } from "@/libs/duration-format";
import { formatInteger, formatMoney } from "@/libs/number-format";

export function ProjectFigures({ summary }: { summary: ProjectSummary }): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const { budgetUsage, billableMinutes, billableAmount, closedTaskCount, taskCount } = summary;
  const hasBillableAmount = billableAmount !== null && Number(billableAmount) > 0;
  return (
    <>
      <BudgetBanner budget={budgetUsage} runOutDate={summary.runOutDate} />
      <SpendCard summary={summary} />
      {budgetUsage.hours && <HoursBudgetCard hours={budgetUsage.hours} />}
      <Stack direction="row" gap={10}>
        <StatTile
          label="Billable hours"
          value={formatDuration(billableMinutes)}
          detail={
            hasBillableAmount
              ? formatMoney(billableAmount, baseCurrency, { compact: true })
              : undefined
          }
        />
        <StatTile
          label="Tasks done"
          value={`${formatInteger(closedTaskCount)} of ${formatInteger(taskCount)}`}
        />
      </Stack>
    </>
  );
}
