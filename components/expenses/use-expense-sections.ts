import { useMemo } from "react";

import type { Expense } from "@/api/generated/types.gen";
import { useCurrentUser } from "@/hooks/use-current-user";
import { getSectionTitle, sumSections } from "@/libs/expenses/sections";
import { formatMoney } from "@/libs/number-format";

type SectionGetter = (expense: Expense) => { title: string; detail?: string };

/** `lastLoadedDate` is set while more pages follow. */
export function useExpenseSections(
  expenses: readonly Expense[],
  today: string,
  lastLoadedDate: string | undefined,
): SectionGetter {
  const { baseCurrency, weekStartDay } = useCurrentUser().organization;
  return useMemo(() => {
    // Formatting dates and money is slow on Hermes, so it runs once per date and per section.
    const dates = new Set(expenses.map((expense) => expense.date));
    const titles = new Map(
      [...dates].map((date) => [date, getSectionTitle(date, today, weekStartDay)]),
    );
    const getTitle = (date: string): string =>
      titles.get(date) ?? getSectionTitle(date, today, weekStartDay);
    const totals = [...sumSections(expenses, getTitle, lastLoadedDate)];
    const details = new Map(
      totals.map(([title, total]) => [title, formatMoney(total, baseCurrency)]),
    );
    return ({ date }) => ({ title: getTitle(date), detail: details.get(getTitle(date)) });
  }, [expenses, lastLoadedDate, today, weekStartDay, baseCurrency]);
}
