import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";

import { Button, EmptyState, QueryBoundary, RowGroup } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan } from "@/hooks/use-current-user";
import { useExpenseList } from "@/hooks/use-expenses";

import { ExpenseRow } from "./expense-row";

const PREVIEW_ROW_COUNT = 20;

type ProjectExpenseListProps = { projectId: string; isArchived?: boolean };

/** A project's latest expenses, for a screen that scrolls by itself. */
export function ProjectExpenseList({ projectId, isArchived }: ProjectExpenseListProps): ReactNode {
  const filter = useMemo(() => ({ projectId }), [projectId]);
  const { query, expenses } = useExpenseList(filter);
  const today = useToday();
  const canAdd = useCan()("expense", "add") && !isArchived;
  const addAction = {
    label: "Add expense",
    onPress: () => router.push({ pathname: "/expense-form", params: filter }),
  };

  if (expenses.length === 0) {
    return (
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="credit-card"
            title="No expenses yet"
            message="Expenses and mileage logged to this project appear here."
            action={canAdd ? addAction : undefined}
          />
        )}
      </QueryBoundary>
    );
  }
  return (
    <>
      <RowGroup>
        {expenses.slice(0, PREVIEW_ROW_COUNT).map((expense) => (
          <ExpenseRow key={expense.id} expense={expense} today={today} hidesProject />
        ))}
      </RowGroup>
      {expenses.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="plain"
          label="See all expenses"
          onPress={() => router.push({ pathname: "/expense-list", params: filter })}
        />
      )}
      {canAdd && <Button variant="tinted" icon="plus" {...addAction} />}
    </>
  );
}
