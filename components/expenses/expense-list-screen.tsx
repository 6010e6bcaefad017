import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";

import type { Expense } from "@/api/generated/types.gen";
import { SyncBanner } from "@/components/sync/sync-banner";
import {
  EmptyState,
  FloatingAddButton,
  IconButton,
  ListScreen,
  NoResultsState,
  Stack,
  TextButton,
  useDebouncedValue,
} from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useExpenseList } from "@/hooks/use-expenses";
import { getExpenseAbilities } from "@/libs/expenses/abilities";
import { listChangedKeys, type ExpenseFilter } from "@/libs/expenses/filter";
import { spacing } from "@/theme";

import { ExpenseFilters } from "./expense-filters";
import { ExpenseRow } from "./expense-row";
import { SubmitSelectionButton } from "./submit-selection-button";
import { useExpenseSections } from "./use-expense-sections";

const ADD_ACTION = { label: "Add expense", onPress: () => router.push("/expense-form") };

function NoExpensesState({ canAdd }: { canAdd: boolean }): ReactNode {
  return (
    <EmptyState
      icon="credit-card"
      title="No expenses yet"
      message={
        canAdd
          ? "Snap a receipt or log a trip, and it appears here."
          : "Expenses that you may see appear here once they're submitted."
      }
      action={canAdd ? { ...ADD_ACTION, label: "Add your first expense" } : undefined}
    />
  );
}

type ExpenseListScreenProps = {
  title: string;
  initialFilter: ExpenseFilter;
  /** Set when the list is opened from another screen, and not as the tab. */
  backLabel?: string;
};

export function ExpenseListScreen(props: ExpenseListScreenProps): ReactNode {
  const { title, initialFilter, backLabel } = props;
  const currentUser = useCurrentUser();
  const can = useCan();
  const today = useToday();
  const [filter, setFilter] = useState(initialFilter);
  // Null unless the user is choosing expenses to submit.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;

  const search = useDebouncedValue(filter.search?.trim() || undefined);
  const queryFilter = useMemo<ExpenseFilter>(
    () => ({ ...filter, search, ...(isSelecting && { state: ["draft", "denied"] }) }),
    [filter, search, isSelecting],
  );
  const { query, expenses } = useExpenseList(queryFilter);
  const submittable = useMemo(
    () => expenses.filter((expense) => getExpenseAbilities(expense, currentUser, can).canSubmit),
    [expenses, currentUser, can],
  );
  const items = isSelecting ? submittable : expenses;
  const lastLoadedDate = query.hasNextPage ? query.data?.at(-1)?.date : undefined;
  const getSection = useExpenseSections(items, today, lastLoadedDate);

  const changedKeys = listChangedKeys(filter, initialFilter);
  const isTab = backLabel === undefined;
  // A title such as "Drafts" names the state that the list opened with.
  const browsingTitle = changedKeys.includes("state") ? "Expenses" : title;
  const canAdd = isTab && can("expense", "add");

  const buildSelection = ({ id }: Expense, ids: string[]) => ({
    isSelected: ids.includes(id),
    onToggle: () =>
      setSelectedIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
  });

  const selectingActions = (
    <Stack direction="row" gap={spacing.lg}>
      <TextButton label="Select all" onPress={() => setSelectedIds(items.map(({ id }) => id))} />
      <TextButton label="Cancel" onPress={() => setSelectedIds(null)} />
    </Stack>
  );
  const browsingActions = (
    <>
      {submittable.length > 0 && <TextButton label="Select" onPress={() => setSelectedIds([])} />}
      {canAdd && (
        <IconButton icon="star" label="Favorites" onPress={() => router.push("/favorites")} />
      )}
    </>
  );

  function renderEmptyState(): ReactNode {
    if (changedKeys.length > 0) return <NoResultsState onClear={() => setFilter(initialFilter)} />;
    if (isTab && !isSelecting) return <NoExpensesState canAdd={canAdd} />;
    return (
      <EmptyState
        tone="neutral"
        icon="credit-card"
        title="Nothing here"
        message="There are no expenses in this list right now."
      />
    );
  }

  return (
    <ListScreen
      title={isSelecting ? "Submit" : browsingTitle}
      backLabel={backLabel}
      actions={isSelecting ? selectingActions : browsingActions}
      floatingAction={canAdd && !isSelecting && <FloatingAddButton {...ADD_ACTION} />}
      footer={
        selectedIds && (
          <SubmitSelectionButton
            expenses={items.filter(({ id }) => selectedIds.includes(id))}
            onSubmitted={(refusedIds) => setSelectedIds(refusedIds.length > 0 ? refusedIds : null)}
          />
        )
      }
      query={query}
      items={items}
      getKey={(expense) => expense.id}
      getSection={getSection}
      renderItem={(expense) => (
        <ExpenseRow
          expense={expense}
          today={today}
          selection={selectedIds ? buildSelection(expense, selectedIds) : undefined}
        />
      )}
      empty={renderEmptyState()}
    >
      {!isSelecting && (
        <ExpenseFilters
          filter={filter}
          hasActiveFilters={changedKeys.some((key) => key !== "search" && key !== "state")}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
      )}
      <SyncBanner />
    </ListScreen>
  );
}
