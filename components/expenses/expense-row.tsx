import { router } from "expo-router";
import type { ReactNode } from "react";

import type { CurrentUser, Expense } from "@/api/generated/types.gen";
import { getLookupIcon } from "@/components/lookups/lookup-icon";
import { ReceiptThumbnail } from "@/components/receipts/receipt-thumbnail";
import { IconTile, Row, RowMenu, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { ListedExpense } from "@/hooks/use-expenses";
import { getToday, getWeekStart } from "@/libs/calendar";
import { formatDate, formatWeekday } from "@/libs/date-format";
import { FLAG_TEXTS, formatExpenseAmount, formatTrip, getExpenseTitle } from "@/libs/expenses/text";
import { formatMoney } from "@/libs/number-format";

import { ExpenseBadge } from "./expense-badge";
import { useExpenseActions } from "./use-expense-actions";

const THUMBNAIL_SIZE = 38;

function formatDay(date: string, weekStartDay: number): string | null {
  const today = getToday();
  if (date === today) return null;
  const isThisWeek = date < today && date >= getWeekStart(today, weekStartDay);
  return isThisWeek ? formatWeekday(date, "short") : formatDate(date);
}

function formatContext(expense: Expense, currentUser: CurrentUser, hidesProject: boolean): string {
  const { baseCurrency, weekStartDay } = currentUser.organization;
  const isConverted = expense.currency !== baseCurrency && expense.baseAmount !== null;
  return [
    expense.userId !== currentUser.user.id && expense.userName,
    formatTrip(expense) ?? (hidesProject ? expense.typeName : expense.projectName),
    isConverted && formatMoney(expense.amount, expense.currency),
    formatDay(expense.date, weekStartDay),
  ]
    .filter(Boolean)
    .join(" · ");
}

function formatWarnings(expense: Expense): string {
  const labels = expense.flags.map((flag) => FLAG_TEXTS[flag].label);
  return (expense.baseAmount === null ? ["Needs a rate", ...labels] : labels).join(" · ");
}

function Subtitle({
  expense,
  hidesProject,
}: {
  expense: Expense;
  hidesProject: boolean;
}): ReactNode {
  const currentUser = useCurrentUser();
  if (expense.reason) {
    return (
      <Text variant="caption" color="danger">
        “{expense.reason}”
      </Text>
    );
  }
  const warnings = formatWarnings(expense);
  return (
    <>
      {formatContext(expense, currentUser, hidesProject)}
      {warnings !== "" && (
        <Text variant="caption" color="warning">
          {`\n${warnings}`}
        </Text>
      )}
    </>
  );
}

function ExpenseMenu({ expense }: { expense: Expense }): ReactNode {
  const { edit, submit, withdraw, duplicate, saveFavorite, remove } = useExpenseActions(expense);
  return (
    <RowMenu
      label={`Actions for ${getExpenseTitle(expense)}`}
      actions={[edit, submit, withdraw, duplicate, saveFavorite, remove]}
    />
  );
}

type ExpenseRowProps = {
  expense: ListedExpense;
  hidesProject?: boolean;
  /** Makes the row a checkbox. */
  selection?: { isSelected: boolean; onToggle: () => void };
};

export function ExpenseRow({
  expense,
  hidesProject = false,
  selection,
}: ExpenseRowProps): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const [receiptKey] = expense.receiptKeys;
  const picture = receiptKey ? (
    <ReceiptThumbnail receiptKey={receiptKey} size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile {...getLookupIcon(expense.typeIcon)} />
  );
  return (
    <Row
      title={getExpenseTitle(expense)}
      subtitle={<Subtitle expense={expense} hidesProject={hidesProject} />}
      leading={picture}
      figure={formatExpenseAmount(expense, baseCurrency)}
      badge={<ExpenseBadge expense={expense} />}
      selected={selection?.isSelected}
      trailing={!selection && <ExpenseMenu expense={expense} />}
      onPress={selection?.onToggle ?? (() => router.push(`/expenses/${expense.id}`))}
    />
  );
}
