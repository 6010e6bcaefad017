import type { ReactNode } from "react";

import type { BudgetStatus, HoursBudgetUsage, MoneyBudgetUsage } from "@/api/generated/types.gen";
import { ProgressBar } from "@/components/ui";
import { getFraction } from "@/libs/money";
import { useTheme } from "@/theme";

type BudgetBarProps = {
  label: string;
  status: BudgetStatus;
  approvedFraction: number;
  submittedFraction: number;
};

function BudgetBar({
  label,
  status,
  approvedFraction,
  submittedFraction,
}: BudgetBarProps): ReactNode {
  const { colors, accents } = useTheme();
  const color = { ok: colors.primary, warning: accents.orange.solid, exceeded: colors.danger }[
    status
  ];
  return (
    <ProgressBar
      label={label}
      segments={[
        { fraction: approvedFraction, color },
        { fraction: submittedFraction, color, faded: true },
      ]}
    />
  );
}

export function MoneyBudgetBar({ money }: { money: MoneyBudgetUsage }): ReactNode {
  if (!money.spending) return null;
  return (
    <BudgetBar
      label="Budget used"
      status={money.status}
      approvedFraction={getFraction(money.spending.approvedAmount, money.budget)}
      submittedFraction={getFraction(money.spending.submittedAmount, money.budget)}
    />
  );
}

export function HoursBudgetBar({ hours }: { hours: HoursBudgetUsage }): ReactNode {
  return (
    <BudgetBar
      label="Hours budget used"
      status={hours.status}
      approvedFraction={getFraction(hours.approvedMinutes, hours.budgetMinutes)}
      submittedFraction={getFraction(hours.submittedMinutes, hours.budgetMinutes)}
    />
  );
}
