import { z } from "zod";

import type { ApprovalState, Expense } from "@/api/generated/types.gen";
import { ignoreInvalid, listParametersSchema } from "@/libs/route-parameters";

export type ExpenseFilter = {
  search?: string;
  state?: ApprovalState[];
  userId?: string;
  projectId?: string;
  branchId?: string;
  typeId?: string;
  startDate?: string;
  endDate?: string;
  billable?: boolean;
  owed?: boolean;
  reimbursementId?: string;
  attributes?: Record<string, string>;
};

const EQUALITY_KEYS = [
  "userId",
  "projectId",
  "branchId",
  "typeId",
  "billable",
  "reimbursementId",
] as const;

const routeParametersSchema = listParametersSchema.extend({
  typeId: ignoreInvalid(z.uuid()),
  owed: ignoreInvalid(z.stringbool()),
  reimbursementId: ignoreInvalid(z.uuid()),
});

export function parseExpenseFilter(routeParameters: object): ExpenseFilter {
  return routeParametersSchema.parse(routeParameters);
}

function containsText(text: string | null | undefined, part: string): boolean {
  return text?.toLowerCase().includes(part.toLowerCase()) ?? false;
}

/** Applies the server's filter to a queued draft, which is never owed. */
export function matchesExpenseFilter(draft: Expense, filter: ExpenseFilter): boolean {
  const { search, state, startDate, endDate, owed, attributes = {} } = filter;
  return (
    !owed &&
    EQUALITY_KEYS.every((key) => filter[key] === undefined || filter[key] === draft[key]) &&
    (!state || state.includes(draft.state)) &&
    (!startDate || draft.date >= startDate) &&
    (!endDate || draft.date <= endDate) &&
    (!search || containsText(draft.merchantName, search) || containsText(draft.note, search)) &&
    Object.entries(attributes).every(([id, value]) => containsText(draft.attributes[id], value))
  );
}

/** Returns the keys whose values differ between the two filters. */
export function listChangedKeys(filter: ExpenseFilter, initialFilter: ExpenseFilter): string[] {
  const keys = Object.keys({ ...initialFilter, ...filter }) as (keyof ExpenseFilter)[];
  return keys.filter((key) => JSON.stringify(filter[key]) !== JSON.stringify(initialFilter[key]));
}
