import type { Expense, ExpenseFlag } from "@/api/generated/types.gen";
import { formatDate } from "@/libs/date-format";
import { formatDecimal, formatMoney } from "@/libs/number-format";

const MAXIMUM_TITLE_LENGTH = 200;

export const FLAG_TEXTS: Record<ExpenseFlag, { label: string; explanation: string }> = {
  possibleDuplicate: {
    label: "Possible duplicate",
    explanation: "Another expense has the same date and amount.",
  },
  receiptMissing: {
    label: "Receipt missing",
    explanation: "An expense of this size should have a receipt.",
  },
  overLimit: { label: "Over the limit", explanation: "The amount is over this type's limit." },
  typedRate: { label: "Typed rate", explanation: "The exchange rate was typed in by hand." },
  staleRate: {
    label: "Old rate",
    explanation: "The exchange rate is over 30 days older than the expense.",
  },
  changedMileageRate: {
    label: "Changed mileage rate",
    explanation: "The mileage rate differs from the organization's.",
  },
};

export function getExpenseTitle(
  expense: Pick<Expense, "merchantName" | "note" | "typeName">,
): string {
  const [firstLine = ""] = expense.note.split("\n");
  const noteTitle = [...firstLine].slice(0, MAXIMUM_TITLE_LENGTH).join("");
  return expense.merchantName ?? (noteTitle || expense.typeName);
}

/** The amount in the base currency, or as entered while it has no rate. */
export function formatExpenseAmount(expense: Expense, baseCurrency: string): string {
  return expense.baseAmount === null
    ? formatMoney(expense.amount, expense.currency)
    : formatMoney(expense.baseAmount, baseCurrency);
}

/** "120 km at $0.50", or null for a purchase. */
export function formatTrip({ distance, distanceUnit, rate, currency }: Expense): string | null {
  if (distance === null || rate === null) return null;
  return `${formatDecimal(distance)} ${distanceUnit} at ${formatMoney(rate, currency)}`;
}

/** "at 1.10, rate of Jan 13". A rate without a date was typed. */
export function formatFxRate(rate: string, rateDate: string | null): string {
  const origin = rateDate ? `rate of ${formatDate(rateDate)}` : "typed rate";
  return `at ${formatDecimal(rate, 2)}, ${origin}`;
}
