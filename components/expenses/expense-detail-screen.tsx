import { useState, type ReactNode } from "react";

import type { ExpenseDetail } from "@/api/generated/types.gen";
import { ApprovalHistory } from "@/components/approvals/approval-history";
import { DecisionActions } from "@/components/approvals/decision-actions";
import { ReopenSheet } from "@/components/approvals/reopen-sheet";
import {
  Button,
  CardSkeleton,
  goBack,
  isAccessLost,
  ListSkeleton,
  QueryBoundary,
  RowMenu,
  Screen,
  TextButton,
} from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useExpense, type ExpenseState } from "@/hooks/use-expenses";
import { formatLongDate } from "@/libs/date-format";
import { getExpenseAbilities } from "@/libs/expenses/abilities";
import { formatExpenseAmount, getExpenseTitle } from "@/libs/expenses/text";

import { ExpenseFacts } from "./expense-facts";
import { ExpenseNotices } from "./expense-notices";
import { ExpenseSummaryCard } from "./expense-summary-card";
import { useExpenseActions } from "./use-expense-actions";

type LoadedExpenseProps = ExpenseState & { expense: ExpenseDetail };

function LoadedExpense({ expense, draft, query }: LoadedExpenseProps): ReactNode {
  const { id, version, userName } = expense;
  const currentUser = useCurrentUser();
  const { canDecide, canReopen } = getExpenseAbilities(expense, currentUser, useCan());
  const actions = useExpenseActions(expense, goBack);
  const { edit, submit, withdraw } = actions;
  const [isReopening, setIsReopening] = useState(false);
  const reopen = canReopen && { label: "Reopen", onPress: () => setIsReopening(true) };
  const amount = formatExpenseAmount(expense, currentUser.organization.baseCurrency);

  return (
    <Screen
      backLabel="Back"
      title={getExpenseTitle(expense)}
      subtitle={`${userName} · ${formatLongDate(expense.date)}`}
      actions={
        <>
          {edit && <TextButton {...edit} />}
          <RowMenu
            prominent
            label="More actions"
            actions={[actions.duplicate, actions.saveFavorite, reopen, actions.remove]}
          />
        </>
      }
      footer={
        (submit && <Button {...submit} />) ||
        (withdraw && <Button variant="tinted" {...withdraw} />) ||
        (canDecide && (
          <DecisionActions
            item={{ kind: "expense", id, version }}
            subject={`${userName}, ${amount}`}
            onDecided={goBack}
          />
        ))
      }
      onRefresh={query.isEnabled ? query.refetch : undefined}
    >
      <ExpenseNotices
        expense={expense}
        rejectionCode={draft?.rejectionCode}
        onEdit={edit ? edit.onPress : undefined}
      />
      <ExpenseSummaryCard expense={{ ...expense, queueStatus: draft?.status }} />
      <ExpenseFacts expense={expense} />
      <ApprovalHistory history={expense.history} />
      {isReopening && (
        <ReopenSheet
          kind="expense"
          id={id}
          // A reopened expense is its owner's draft, which nobody else can see.
          onReopened={expense.userId === currentUser.user.id ? undefined : goBack}
          onClose={() => setIsReopening(false)}
        />
      )}
    </Screen>
  );
}

export function ExpenseDetailScreen({ id }: { id: string }): ReactNode {
  const { query, expense, draft } = useExpense(id);
  if (expense && (draft?.record || !isAccessLost(query))) {
    return <LoadedExpense query={query} expense={expense} draft={draft} />;
  }
  const skeleton = (
    <>
      <CardSkeleton />
      <ListSkeleton rowCount={3} />
    </>
  );
  return (
    <Screen backLabel="Back" title="Expense">
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}
