import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Expense } from "@/api/generated/types.gen";
import { AttributeRows } from "@/components/attributes/attribute-rows";
import { Card, DetailRow, RowGroup, Text } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { getExpenseTitle } from "@/libs/expenses/text";
import { formatMoney } from "@/libs/number-format";
import { spacing } from "@/theme";

export function ExpenseFacts({ expense }: { expense: Expense }): ReactNode {
  const { projectId, merchantName, paymentTypeName, locationName, taxAmount, note } = expense;
  const canOpenProject = useCan()("project", "view");
  return (
    <>
      <RowGroup>
        <DetailRow
          label="Project"
          value={expense.projectName}
          onPress={canOpenProject ? () => router.push(`/projects/${projectId}`) : undefined}
        />
        {merchantName && <DetailRow label="Merchant" value={merchantName} />}
        {paymentTypeName && <DetailRow label="Paid with" value={paymentTypeName} />}
        {locationName && <DetailRow label="Location" value={locationName} />}
        {taxAmount && (
          <DetailRow label="Tax included" value={formatMoney(taxAmount, expense.currency)} />
        )}
        <DetailRow label="Billable" value={expense.billable ? "Yes" : "No"} />
      </RowGroup>
      <AttributeRows entity="expense" values={expense.attributes} />
      {note !== "" && note !== getExpenseTitle(expense) && (
        <Card style={{ gap: spacing.xs }}>
          <Text variant="captionStrong" color="secondaryText">
            Note
          </Text>
          <Text selectable>{note}</Text>
        </Card>
      )}
    </>
  );
}
