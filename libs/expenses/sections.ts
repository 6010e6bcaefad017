import type { Expense } from "@/api/generated/types.gen";
import { addCalendarDays, getWeekStart } from "@/libs/calendar";
import { formatMonth } from "@/libs/date-format";
import { sumMoney } from "@/libs/money";

type DatedAmount = Pick<Expense, "date" | "baseAmount">;

export function getSectionTitle(date: string, today: string, weekStartDay: number): string {
  const weekStart = getWeekStart(today, weekStartDay);
  const lastWeekStart = addCalendarDays(weekStart, -7);
  if (date > today) return "Upcoming";
  if (date === today) return "Today";
  if (date >= weekStart) return "Earlier this week";
  if (date >= lastWeekStart) return "Last week";
  const isPartOfMonth = date.slice(0, 7) === lastWeekStart.slice(0, 7);
  return isPartOfMonth ? `Earlier in ${formatMonth(date)}` : formatMonth(date);
}

/**
 * Returns the base amount of each section by its title. When more pages follow the expense dated
 * `lastLoadedDate`, the sections from that one on are incomplete and have no total.
 */
export function sumSections(
  expenses: readonly DatedAmount[],
  getTitle: (date: string) => string,
  lastLoadedDate?: string,
): Map<string, string> {
  const totals = new Map<string, string>();
  for (const { date, baseAmount } of expenses) {
    if (lastLoadedDate && date < lastLoadedDate) continue;
    const title = getTitle(date);
    totals.set(title, sumMoney([totals.get(title) ?? 0, baseAmount ?? 0]));
  }
  if (lastLoadedDate) totals.delete(getTitle(lastLoadedDate));
  return totals;
}
