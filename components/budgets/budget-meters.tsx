import type { ReactNode } from "react";

import type { BudgetUsage } from "@/api/generated/types.gen";
import { Stack, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getUsedMinutes } from "@/libs/budget-text";
import { formatDuration } from "@/libs/duration-format";
import { formatMoney } from "@/libs/number-format";
import { spacing } from "@/theme";

import { HoursBudgetBar, MoneyBudgetBar } from "./budget-bar";

type MeterProps = { used: string; budget: string; children: ReactNode };

function Meter({ used, budget, children }: MeterProps): ReactNode {
  return (
    <Stack gap={6}>
      {children}
      <Stack direction="row" justify="space-between" gap={spacing.xs} wrap>
        <Text variant="captionStrong" tabular>
          {used}
        </Text>
        <Text variant="caption" color="secondaryText" tabular>
          of {budget}
        </Text>
      </Stack>
    </Stack>
  );
}

/** A compact bar with its figures for each of a project's budgets. */
export function BudgetMeters({ budget: { money, hours } }: { budget: BudgetUsage }): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const formatAmount = (amount: string): string =>
    formatMoney(amount, baseCurrency, { compact: true });
  return (
    <>
      {money?.spending && (
        <Meter used={formatAmount(money.spending.spentAmount)} budget={formatAmount(money.budget)}>
          <MoneyBudgetBar money={money} />
        </Meter>
      )}
      {hours && (
        <Meter
          used={formatDuration(getUsedMinutes(hours))}
          budget={formatDuration(hours.budgetMinutes)}
        >
          <HoursBudgetBar hours={hours} />
        </Meter>
      )}
    </>
  );
}
