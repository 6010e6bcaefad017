import type { ReactNode } from "react";

import { ExpenseListScreen } from "@/components/expenses/expense-list-screen";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";

export default function ExpensesTab(): ReactNode {
  const { user } = useCurrentUser();
  // Someone who logs no expenses, such as an accountant, starts with the team's.
  const userId = useCan()("expense", "add") ? user.id : undefined;
  return <ExpenseListScreen key={userId} title="Expenses" initialFilter={{ userId }} />;
}
