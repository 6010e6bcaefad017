import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ExpenseListScreen } from "@/components/expenses/expense-list-screen";
import { parseExpenseFilter } from "@/libs/expenses/filter";

export default function FilteredExpensesRoute(): ReactNode {
  const { title = "Expenses", ...parameters } = useLocalSearchParams<{ title?: string }>();
  return (
    <ExpenseListScreen
      title={title}
      backLabel="Back"
      initialFilter={parseExpenseFilter(parameters)}
    />
  );
}
