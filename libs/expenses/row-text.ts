import type { CurrentUser, Expense } from "@/api/generated/types.gen";
import { countDaysBetween, getWeekStart } from "@/libs/calendar";
import { formatDate, formatMonthAndDay, formatWeekday } from "@/libs/date-format";
import { formatMoney } from "@/libs/number-format";

import { FLAG_TEXTS, formatTrip, getExpenseTitle } from "./text";

// A row has little room, and the year of so recent a date is obvious.
const MAXIMUM_AGE_WITHOUT_YEAR_IN_DAYS = 180;

function formatDay(date: string, today: string, weekStartDay: number): string {
  const isThisWeek = date < today && date >= getWeekStart(today, weekStartDay);
  if (isThisWeek) return formatWeekday(date, "short");
  const isRecent =
    date < today && countDaysBetween(date, today) <= MAXIMUM_AGE_WITHOUT_YEAR_IN_DAYS;
  return isRecent ? formatMonthAndDay(date) : formatDate(date);
}

export interface RowContext {
  /** The owner of someone else's expense, or else its purpose. */
  subject: string;
  /** The original amount and the day. */
  details: string[];
  /** The details and purpose of someone else's expense, which have no room beside the owner. */
  extraLine: string | null;
}

export function describeRowContext(
  expense: Expense,
  { user, organization }: CurrentUser,
  today: string,
  hidesProject: boolean,
): RowContext {
  const { amount, currency, baseAmount, date } = expense;
  const showsType = hidesProject && getExpenseTitle(expense) !== expense.typeName;
  const purpose = formatTrip(expense) ?? (showsType ? expense.typeName : expense.projectName);
  const isConverted = currency !== organization.baseCurrency && baseAmount !== null;
  const details = [
    ...(isConverted ? [formatMoney(amount, currency)] : []),
    ...(date === today ? [] : [formatDay(date, today, organization.weekStartDay)]),
  ];
  if (expense.userId === user.id) return { subject: purpose, details, extraLine: null };
  return { subject: expense.userName, details: [], extraLine: [...details, purpose].join(" · ") };
}

export function listRowWarnings(expense: Expense): string[] {
  const labels = expense.flags.map((flag) => FLAG_TEXTS[flag].label);
  return expense.baseAmount === null ? ["Needs a rate", ...labels] : labels;
}
