import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { HoursBudgetUsage, ProjectSummary } from "@/api/generated/types.gen";
import { Card, getFigureVariant, Stack, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { describeRunOut, getUsedMinutes } from "@/libs/budget-text";
import { formatDuration } from "@/libs/duration-format";
import { formatMoney } from "@/libs/number-format";
import { spacing, type TextVariant } from "@/theme";

import { HoursBudgetBar, MoneyBudgetBar } from "./budget-bar";
import { SpendChart } from "./spend-chart";

type BudgetFigureProps = { label: string; figure: string; variant?: TextVariant; limit?: string };

function BudgetFigure({ label, figure, variant, limit }: BudgetFigureProps): ReactNode {
  return (
    <View>
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <Stack direction="row" align="baseline" justify="space-between" gap={spacing.xs} wrap>
        <Text variant={variant ?? getFigureVariant(figure)} tabular>
          {figure}
        </Text>
        {limit ? (
          <Text color="secondaryText" tabular>
            {limit}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
}

function Caption({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText">
      {children}
    </Text>
  );
}

export function SpendCard({ summary }: { summary: ProjectSummary }): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const { spentAmount, approvedAmount, submittedAmount, spendHistory, runOutDate } = summary;
  const { money } = summary.budgetUsage;
  const formatAmount = (amount: string): string =>
    formatMoney(amount, baseCurrency, { compact: true });

  if (spentAmount === null || approvedAmount === null || submittedAmount === null) {
    return (
      <Card large style={styles.card}>
        <BudgetFigure label="Expenses" figure={formatAmount(summary.expenseAmount)} />
        <Caption>
          The budget also counts billable time. Only people who can view reports see that total.
        </Caption>
      </Card>
    );
  }
  return (
    <Card large style={styles.card}>
      <BudgetFigure
        label={money?.includesTime ? "Spent, with billable time" : "Spent"}
        figure={formatAmount(spentAmount)}
        limit={money ? `of ${formatAmount(money.budget)}` : "No budget"}
      />
      {money && <MoneyBudgetBar money={money} />}
      <Caption>
        {formatAmount(approvedAmount)} approved · {formatAmount(submittedAmount)} submitted
      </Caption>
      {spendHistory.length > 0 && (
        <SpendChart points={spendHistory} budget={money?.budget ?? null} runOutDate={runOutDate} />
      )}
      {/* From 90% on, the banner above the card gives the date. */}
      {runOutDate && money?.status === "ok" ? (
        <Caption>{describeRunOut(runOutDate)}</Caption>
      ) : null}
    </Card>
  );
}

export function HoursBudgetCard({ hours }: { hours: HoursBudgetUsage }): ReactNode {
  return (
    <Card large style={styles.card}>
      <BudgetFigure
        label="Hours"
        variant="heading"
        figure={formatDuration(getUsedMinutes(hours))}
        limit={`of ${formatDuration(hours.budgetMinutes)}`}
      />
      <HoursBudgetBar hours={hours} />
      <Caption>
        {formatDuration(hours.approvedMinutes)} approved · {formatDuration(hours.submittedMinutes)}{" "}
        submitted
      </Caption>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
