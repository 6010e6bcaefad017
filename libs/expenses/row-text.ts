import type { CurrentUser, Expense } from "@/api/generated/types.gen";
import { getWeekStart } from "@/libs/calendar";
import { formatDate, formatWeekday } from "@/libs/date-format";
import { formatMoney } from "@/libs/number-format";

import { FLAG_TEXTS, formatTrip } from "./text";

function formatDay(date: string, today: string, weekStartDay: number): string {
  const isThisWeek = date < today && date >= getWeekStart(today, weekStartDay);
  return isThisWeek ? formatWeekday(date, "short") : formatDate(date);
}

/** The second line of a list row: whose and what for, then the original amount and the day. */
export function describeRowContext(
  expense: Expense,
  { user, organization }: CurrentUser,
  today: string,
  hidesProject: boolean,
): { subject: string; details: string[] } {
  const { amount, currency, baseAmount, date } = expense;
  const purpose = formatTrip(expense) ?? (hidesProject ? expense.typeName : expense.projectName);
  const isConverted = currency !== organization.baseCurrency && baseAmount !== null;
  return {
    subject: expense.userId === user.id ? purpose : `${expense.userName} · ${purpose}`,
    details: [
      ...(isConverted ? [formatMoney(amount, currency)] : []),
      ...(date === today ? [] : [formatDay(date, today, organization.weekStartDay)]),
    ],
  };
}

export function listRowWarnings(expense: Expense): string[] {
  const labels = expense.flags.map((flag) => FLAG_TEXTS[flag].label);
  return expense.baseAmount === null ? ["Needs a rate", ...labels] : labels;
}
