import Big from "big.js";

import type {
  BudgetStatus,
  BudgetUsage,
  HoursBudgetUsage,
  MoneyBudgetUsage,
} from "@/api/generated/types.gen";

import { formatDate } from "./date-format";
import { formatDuration } from "./duration-format";
import { formatMoney, formatPercent } from "./number-format";

export type BudgetLabel = { label: string; status: BudgetStatus };

export function getUsedMinutes(hours: HoursBudgetUsage): number {
  return hours.approvedMinutes + hours.submittedMinutes;
}

function formatUsedPercent(usedPercent: number): string {
  return formatPercent(usedPercent / 100);
}

function describeMoneyWarning(money: MoneyBudgetUsage, currency: string): string {
  if (money.status === "exceeded") {
    if (!money.spending) return "Over budget.";
    const excess = new Big(money.spending.spentAmount).minus(money.budget);
    return `Over budget by ${formatMoney(excess, currency, { compact: true })}.`;
  }
  return money.usedPercent === null
    ? "At least 90% of the budget is used."
    : `${formatUsedPercent(money.usedPercent)} of the budget is used.`;
}

function describeHoursWarning(hours: HoursBudgetUsage): string {
  return hours.status === "exceeded"
    ? `Over the hours budget by ${formatDuration(getUsedMinutes(hours) - hours.budgetMinutes)}.`
    : `${formatUsedPercent(hours.usedPercent)} of the hours budget is used.`;
}

export function describeRunOut(runOutDate: string): string {
  return `At this pace it runs out around ${formatDate(runOutDate)}.`;
}

/** Returns a sentence for each budget at 90% or more, or "" when there is none. */
export function describeBudgetWarning(
  { money, hours }: BudgetUsage,
  currency: string,
  runOutDate?: string | null,
): string {
  const sentences = [];
  if (money && money.status !== "ok") {
    sentences.push(describeMoneyWarning(money, currency));
    if (runOutDate) sentences.push(describeRunOut(runOutDate));
  }
  if (hours && hours.status !== "ok") sentences.push(describeHoursWarning(hours));
  return sentences.join(" ");
}

function getMoneyLabel({ status, usedPercent }: MoneyBudgetUsage): string {
  if (status === "exceeded") return "Over budget";
  return usedPercent === null
    ? "Budget nearly used"
    : `Budget at ${formatUsedPercent(usedPercent)}`;
}

function getHoursLabel({ status, usedPercent }: HoursBudgetUsage): string {
  return status === "exceeded" ? "Over hours budget" : `Hours at ${formatUsedPercent(usedPercent)}`;
}

/** Returns a short label for each budget at 90% or more. */
export function listBudgetLabels({
  money,
  hours,
}: Pick<BudgetUsage, "money" | "hours">): BudgetLabel[] {
  const labels: BudgetLabel[] = [];
  if (money) labels.push({ label: getMoneyLabel(money), status: money.status });
  if (hours) labels.push({ label: getHoursLabel(hours), status: hours.status });
  return labels.filter(({ status }) => status !== "ok");
}
