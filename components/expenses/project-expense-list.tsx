import { useMemo, type ReactNode } from "react";

import { ProjectRecordList } from "@/components/projects/project-record-list";
import { useToday } from "@/hooks/use-clock";
import { useCan } from "@/hooks/use-current-user";
import { useExpenseList } from "@/hooks/use-expenses";

import { ExpenseRow } from "./expense-row";

export function ProjectExpenseList({ projectId }: { projectId: string }): ReactNode {
  const can = useCan();
  const today = useToday();
  const filter = useMemo(() => ({ projectId }), [projectId]);
  const { query, expenses } = useExpenseList(filter);
  return (
    <ProjectRecordList
      projectId={projectId}
      query={query}
      items={expenses}
      renderItem={(expense) => (
        <ExpenseRow key={expense.id} expense={expense} today={today} hidesProject />
      )}
      empty={{
        icon: "credit-card",
        title: "No expenses yet",
        message: "Expenses and mileage logged to this project appear here.",
      }}
      addLink={
        can("expense", "add") && {
          label: "Add expense",
          href: { pathname: "/expense-form", params: filter },
        }
      }
      listLink={
        expenses.length > 0 && {
          label: "See all expenses",
          href: { pathname: "/expense-list", params: filter },
        }
      }
    />
  );
}
