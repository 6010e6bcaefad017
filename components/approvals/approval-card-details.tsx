import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Expense, TimesheetSummary } from "@/api/generated/types.gen";
import { BudgetBadges } from "@/components/budgets/budget-badges";
import { ExpenseFlags } from "@/components/expenses/expense-flags";
import { ReceiptThumbnail } from "@/components/receipts/receipt-thumbnail";
import { ProgressBar, Stack, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { BudgetLabel } from "@/libs/budget-text";
import { formatWeekday } from "@/libs/date-format";
import { formatClockDuration, formatDuration } from "@/libs/duration-format";
import { formatTrip } from "@/libs/expenses/text";
import { formatMoney } from "@/libs/number-format";
import { assignDistinctAccents, spacing, useTheme } from "@/theme";

type ExpenseDetailsProps = { expense: Expense; budgetLabels: BudgetLabel[] };

export function ExpenseDetails({ expense, budgetLabels }: ExpenseDetailsProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const [receiptKey] = expense.receiptKeys;
  const title = expense.merchantName ?? expense.note;
  const facts = [
    expense.projectName,
    expense.paymentTypeName,
    formatTrip(expense),
    expense.currency !== baseCurrency && formatMoney(expense.amount, expense.currency),
  ];
  return (
    <Stack direction="row" align="center">
      {receiptKey ? <ReceiptThumbnail receiptKey={receiptKey} /> : null}
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color="secondaryText">
          {facts.filter(Boolean).join(" · ")}
        </Text>
        {budgetLabels.length + expense.flags.length > 0 && (
          <Stack direction="row" gap={spacing.xs} wrap style={styles.badges}>
            <BudgetBadges labels={budgetLabels} />
            <ExpenseFlags flags={expense.flags} />
          </Stack>
        )}
      </View>
    </Stack>
  );
}

type TimesheetDetailsProps = { timesheet: TimesheetSummary; budgetLabels: BudgetLabel[] };

export function TimesheetDetails({ timesheet, budgetLabels }: TimesheetDetailsProps): ReactNode {
  const { accents } = useTheme();
  const getProjectAccent = assignDistinctAccents(
    timesheet.projects.map(({ projectId }) => projectId),
  );
  const shares = [
    ...timesheet.projects.map(({ projectId, projectName, minutes }) => ({
      name: projectName,
      minutes,
      accent: getProjectAccent(projectId),
    })),
    { name: "Personal", minutes: timesheet.personalMinutes, accent: "gray" as const },
  ].filter(({ minutes }) => minutes > 0);
  const workedDays = timesheet.days.filter(({ minutes }) => minutes > 0);

  return (
    <Stack gap={spacing.sm}>
      {/* The legend says the same in words. */}
      <View aria-hidden>
        <ProgressBar
          separated
          label="Hours by project"
          segments={shares.map(({ minutes, accent }) => ({
            fraction: minutes / timesheet.totalMinutes,
            color: accents[accent].solid,
          }))}
        />
      </View>
      <View style={styles.legend}>
        {shares.map(({ name, minutes, accent }, index) => (
          <View key={index} style={styles.legendItem}>
            <View style={[styles.legendDot, { backgroundColor: accents[accent].solid }]} />
            <Text variant="caption" color="secondaryText" style={styles.legendText}>
              {name} {formatDuration(minutes)}
            </Text>
          </View>
        ))}
      </View>
      <Stack direction="row" gap={0} justify="space-between" wrap>
        {workedDays.map(({ date, minutes }) => (
          <View key={date} style={styles.day}>
            <Text variant="caption" color="secondaryText">
              {formatWeekday(date, "short")}
            </Text>
            <Text variant="captionStrong" tabular>
              {formatClockDuration(minutes)}
            </Text>
          </View>
        ))}
      </Stack>
      {budgetLabels.length > 0 && (
        <Stack direction="row" gap={spacing.xs} wrap>
          <BudgetBadges labels={budgetLabels} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  badges: { paddingTop: spacing.xs },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: 2 },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
  legendText: { flexShrink: 1 },
  day: { flexGrow: 1 },
});
