import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Expense } from "@/api/generated/types.gen";
import { getLookupIcon } from "@/components/lookups/lookup-icon";
import { ReceiptGallery } from "@/components/receipts/receipt-gallery";
import { Badge, Card, getFigureVariant, IconTile, Separator, Stack, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { ListedExpense } from "@/hooks/use-expenses";
import { formatExpenseAmount, formatFxRate, formatTrip } from "@/libs/expenses/text";
import { formatMoney } from "@/libs/number-format";
import { spacing } from "@/theme";

import { ExpenseBadge } from "./expense-badge";

function formatCalculation(expense: Expense, baseCurrency: string): string | null {
  const { amount, currency, fxRate, fxRateDate } = expense;
  if (currency === baseCurrency || fxRate === null) return formatTrip(expense);
  return `${formatMoney(amount, currency)} ${formatFxRate(fxRate, fxRateDate)}`;
}

export function ExpenseSummaryCard({ expense }: { expense: ListedExpense }): ReactNode {
  const { baseCurrency } = useCurrentUser().organization;
  const amount = formatExpenseAmount(expense, baseCurrency);
  const calculation = formatCalculation(expense, baseCurrency);
  return (
    <Card large>
      <Stack direction="row" align="center" wrap gap={spacing.sm}>
        <IconTile {...getLookupIcon(expense.typeIcon)} />
        <Text variant="rowTitle" style={styles.typeName}>
          {expense.typeName}
        </Text>
        <ExpenseBadge expense={expense} />
        {expense.invoicedAt !== null && <Badge tone="primary" label="Invoiced" />}
      </Stack>
      <View>
        <Text variant={getFigureVariant(amount)} tabular>
          {amount}
        </Text>
        {calculation !== null && (
          <Text variant="notice" color="secondaryText">
            {calculation}
          </Text>
        )}
      </View>
      {expense.receiptKeys.length > 0 && (
        <>
          <Separator />
          <ReceiptGallery receiptKeys={expense.receiptKeys} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  typeName: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xs },
});
