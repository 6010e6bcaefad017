import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
  type ViewStyle,
} from "react-native";

import type { Expense } from "@/api/generated/types.gen";
import { getLookupIcon } from "@/components/lookups/lookup-icon";
import { ReceiptThumbnail } from "@/components/receipts/receipt-thumbnail";
import { IconTile, RowFrame, RowMenu, Text, useHasLargeText } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import type { ListedExpense } from "@/hooks/use-expenses";
import { describeRowContext, listRowWarnings, type RowContext } from "@/libs/expenses/row-text";
import { formatExpenseAmount, getExpenseTitle } from "@/libs/expenses/text";
import { spacing } from "@/theme";

import { ExpenseBadge } from "./expense-badge";
import { useExpenseActions } from "./use-expense-actions";

const THUMBNAIL_SIZE = 38;
/** On a narrower screen the text needs the menu's room. The detail screen has every action too. */
const MINIMUM_WIDTH_FOR_MENU = 350;

/** At large text sizes, the start of a line takes its whole width. */
function useLineStartStyle(): TextStyle & ViewStyle {
  return useHasLargeText() ? styles.stackedLineStart : styles.lineStart;
}

function ContextLine({
  subject,
  details,
  reason,
}: RowContext & Pick<Expense, "reason">): ReactNode {
  const lineStartStyle = useLineStartStyle();
  if (reason) {
    return (
      <Text variant="caption" color="danger" numberOfLines={2} style={lineStartStyle}>
        “{reason}”
      </Text>
    );
  }
  // Two texts, so that a long subject is cut off and the details stay readable.
  return (
    <View style={[lineStartStyle, styles.context]}>
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.subject}>
        {subject}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.details}>
        {details.map((detail) => `\u00A0· ${detail}`).join("")}
      </Text>
    </View>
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
  today: string;
  hidesProject?: boolean;
  /** Makes the row a checkbox. */
  selection?: { isSelected: boolean; onToggle: () => void };
};

// Memoized, so that a saved expense renders one row and not every mounted one.
export const ExpenseRow = memo(function ExpenseRow(props: ExpenseRowProps): ReactNode {
  const { expense, today, hidesProject = false, selection } = props;
  const currentUser = useCurrentUser();
  const context = describeRowContext(expense, currentUser, today, hidesProject);
  const { width, fontScale } = useWindowDimensions();
  const lineStartStyle = useLineStartStyle();
  const [receiptKey] = expense.receiptKeys;
  const warnings = listRowWarnings(expense);
  const hasMenu = !selection && width / fontScale >= MINIMUM_WIDTH_FOR_MENU;
  return (
    <RowFrame
      selected={selection?.isSelected}
      trailing={hasMenu && <ExpenseMenu expense={expense} />}
      onPress={selection?.onToggle ?? (() => router.push(`/expenses/${expense.id}`))}
    >
      {receiptKey ? (
        <ReceiptThumbnail receiptKey={receiptKey} size={THUMBNAIL_SIZE} />
      ) : (
        <IconTile {...getLookupIcon(expense.typeIcon)} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={2} style={lineStartStyle}>
            {getExpenseTitle(expense)}
          </Text>
          <Text variant="rowTitle" tabular style={styles.amount}>
            {formatExpenseAmount(expense, currentUser.organization.baseCurrency)}
          </Text>
        </View>
        <View style={styles.line}>
          <ContextLine {...context} reason={expense.reason} />
          <ExpenseBadge expense={expense} />
        </View>
        {context.extraLine !== null && (
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {context.extraLine}
          </Text>
        )}
        {warnings.length > 0 && (
          <Text variant="caption" color="warning">
            {warnings.join(" · ")}
          </Text>
        )}
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  // A very long amount moves the end of a line onto a line of its own.
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  lineStart: { flexGrow: 1, flexBasis: 88 },
  stackedLineStart: { width: "100%" },
  amount: { maxWidth: "100%" },
  context: { flexDirection: "row" },
  subject: { flexShrink: 1 },
  details: { flexShrink: 0, maxWidth: "75%" },
});
