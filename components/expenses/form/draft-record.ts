import type { Expense, ResolvedFxRate } from "@/api/generated/types.gen";
import { multiplyMoney, roundMoney } from "@/libs/money";

import { findLookup, findLookupByName, type ExpenseFormContext } from "./form-context";
import type { ExpenseInput } from "./form-schema";

type DraftParts = {
  id: string;
  input: ExpenseInput;
  previous: Expense | null;
  storedRate: ResolvedFxRate | null;
};

type Amounts = Pick<
  Expense,
  "amount" | "currency" | "baseAmount" | "fxRate" | "fxRateDate" | "fxRateTyped"
>;

function computeAmounts({ input, storedRate }: DraftParts, baseCurrency: string): Amounts {
  const amount = input.isMileage
    ? multiplyMoney(input.distance ?? 0, input.rate ?? 0)
    : roundMoney(input.amount ?? 0);
  const currency = input.currency ?? baseCurrency;
  const isForeign = currency !== baseCurrency;
  const fxRate = isForeign ? (storedRate?.rate ?? input.fxRate) : "1";
  return {
    amount,
    currency,
    fxRate,
    baseAmount: fxRate === null ? null : multiplyMoney(amount, fxRate),
    fxRateDate: isForeign ? (storedRate?.date ?? null) : null,
    fxRateTyped: isForeign && storedRate === null && fxRate !== null,
  };
}

/** Builds the expense that screens show until the server has the queued write. */
export function buildDraftRecord(context: ExpenseFormContext, parts: DraftParts): Expense {
  const { id, input, previous } = parts;
  const { user, organization } = context.currentUser;
  const project = context.projects.find((option) => option.id === input.projectId);
  const type = findLookup(context, input.typeId);
  return {
    state: "draft",
    version: 1,
    reason: null,
    submittedAt: null,
    imported: false,
    invoicedAt: null,
    reimbursementId: null,
    ...previous,
    ...input,
    ...computeAmounts(parts, organization.baseCurrency),
    id,
    userId: user.id,
    userName: user.displayName,
    userActive: true,
    projectName: project?.name ?? "",
    branchId: project?.branchId ?? "",
    typeName: type?.name ?? "",
    typeIcon: type?.icon ?? null,
    merchantId: findLookupByName(context, "merchant", input.merchantName)?.id ?? null,
    paymentTypeName: findLookup(context, input.paymentTypeId)?.name ?? null,
    locationId: findLookupByName(context, "location", input.locationName)?.id ?? null,
    flags: [],
  };
}
