import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ApprovalItem, BudgetUsage } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Card, CheckMark, Stack, Text, Touchable, useHasLargeText } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { usePeopleQuery } from "@/hooks/use-people";
import { listItemBudgetLabels } from "@/libs/approval-flags";
import { getWeekEnd } from "@/libs/calendar";
import { formatDate, formatDateRange } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { formatExpenseAmount } from "@/libs/expenses/text";
import { spacing } from "@/theme";

import { ExpenseDetails, TimesheetDetails } from "./approval-card-details";
import { DecisionActions } from "./decision-actions";

type Heading = { userId: string; userName: string; subtitle: string; figure: string };

function buildHeading({ expense, timesheet }: ApprovalItem, baseCurrency: string): Heading | null {
  if (expense) {
    const { userId, userName, isMileage, typeName, date } = expense;
    const subtitle = `${isMileage ? "Mileage" : typeName} · ${formatDate(date)}`;
    return { userId, userName, subtitle, figure: formatExpenseAmount(expense, baseCurrency) };
  }
  if (timesheet) {
    const { userId, userName, isFollowUp, weekStart, totalMinutes } = timesheet;
    const week = formatDateRange(weekStart, getWeekEnd(weekStart));
    const subtitle = `${isFollowUp ? "Follow-up timesheet" : "Timesheet"} · ${week}`;
    return { userId, userName, subtitle, figure: formatDuration(totalMinutes) };
  }
  return null;
}

type ApprovalCardProps = {
  item: ApprovalItem;
  budgets: BudgetUsage[];
  /** Makes the card a checkbox, without its own Deny and Approve. */
  selection?: { isSelected: boolean; onToggle: () => void };
};

export function ApprovalCard({ item, budgets, selection }: ApprovalCardProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const isStacked = useHasLargeText();
  const heading = buildHeading(item, baseCurrency);
  const photoKey =
    usePeopleQuery().data?.find(({ id }) => id === heading?.userId)?.photoKey ?? null;
  if (!heading) return null;

  const budgetLabels = listItemBudgetLabels(item, budgets);
  const openDetail = (): void =>
    router.push(`/${item.expense ? "expenses" : "timesheets"}/${item.id}`);

  return (
    <Card>
      <Touchable
        role={selection ? "checkbox" : "button"}
        aria-checked={selection?.isSelected}
        onPress={selection?.onToggle ?? openDetail}
        style={styles.content}
      >
        <Stack direction="row" align="center" wrap>
          {selection ? (
            <View style={styles.checkMark}>
              <CheckMark checked={selection.isSelected} />
            </View>
          ) : (
            <PersonAvatar
              person={{ id: heading.userId, displayName: heading.userName, photoKey }}
            />
          )}
          <View style={styles.names}>
            <Text variant="rowTitle" numberOfLines={2}>
              {heading.userName}
            </Text>
            <Text variant="caption" color="secondaryText">
              {heading.subtitle}
            </Text>
          </View>
          <Text variant="section" tabular style={isStacked && styles.stackedFigure}>
            {heading.figure}
          </Text>
        </Stack>
        {item.expense && <ExpenseDetails expense={item.expense} budgetLabels={budgetLabels} />}
        {item.timesheet && (
          <TimesheetDetails timesheet={item.timesheet} budgetLabels={budgetLabels} />
        )}
      </Touchable>
      {/* The key resets an open sheet or a spinner when the list reuses this card for another item. */}
      {!selection && (
        <DecisionActions
          key={item.id}
          item={item}
          subject={`${heading.userName}, ${heading.figure}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As wide as the avatar that it replaces.
  checkMark: { width: 38, alignItems: "center" },
  content: { gap: spacing.md },
  stackedFigure: { width: "100%" },
  // With a minimum width, a very long figure moves below the names and does not squeeze them.
  names: { flex: 1, minWidth: 96, gap: 2 },
});
