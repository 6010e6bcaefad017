import type { Href } from "expo-router";

import type { Expense, TimeEntry } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui";
import { formatDate } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { getMessageForCode } from "@/libs/error-messages";
import { getExpenseTitle } from "@/libs/expenses/text";
import { formatMoney } from "@/libs/number-format";
import { getWorkTitle } from "@/libs/time-entries";
import type { QueuedWrite } from "@/state/queue";

interface WriteDescription {
  icon: IconName;
  title: string;
  subtitle: string;
  figure: string;
  formRoute: Href;
}

export function describeWrite({ resource, record }: QueuedWrite): WriteDescription {
  return resource === "expenses"
    ? describeExpense(record as Expense)
    : describeTimeEntry(record as TimeEntry);
}

function describeExpense(expense: Expense): WriteDescription {
  return {
    icon: expense.isMileage ? "navigation" : "credit-card",
    title: getExpenseTitle(expense),
    subtitle: `${expense.projectName} · ${formatDate(expense.date)}`,
    figure: formatMoney(expense.amount, expense.currency),
    formRoute: { pathname: "/expense-form", params: { id: expense.id } },
  };
}

function describeTimeEntry(entry: TimeEntry): WriteDescription {
  const title = getWorkTitle(entry);
  const date = formatDate(entry.date);
  return {
    icon: "clock",
    title,
    subtitle: title === entry.projectName ? date : `${entry.projectName} · ${date}`,
    figure: formatDuration(entry.minutes),
    formRoute: { pathname: "/time-form", params: { id: entry.id } },
  };
}

/** What happened to the write and why, and what discarding it does. */
export function describeRejection(write: QueuedWrite): { reason: string; discardEffect: string } {
  const cause = getMessageForCode(write.rejectionCode ?? "", "The server didn't accept it.");
  if (write.isAwaitingReceipts) {
    return {
      reason: `Saved without its receipt. ${cause}`,
      discardEffect: "The expense stays, without this receipt.",
    };
  }
  if (write.action === "delete") {
    return { reason: `Not deleted. ${cause}`, discardEffect: "The entry stays as it is." };
  }
  if (write.action === "update") {
    return {
      reason: `Changes not saved. ${cause}`,
      discardEffect: "The entry goes back to how it was last saved.",
    };
  }
  return {
    reason: `Not saved. ${cause}`,
    discardEffect: "It's only on this phone, so it will be gone for good.",
  };
}
