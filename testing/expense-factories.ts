import type { Expense, Lookup, ProjectOption } from "@/api/generated/types.gen";
import { getToday } from "@/libs/calendar";

import { buildUser } from "./account-factories";

function buildId(sequenceNumber: number): string {
  return `01900000-0000-7000-8000-${String(sequenceNumber).padStart(12, "0")}`;
}

function buildLookup(sequenceNumber: number, kind: Lookup["kind"], name: string): Lookup {
  return {
    id: buildId(sequenceNumber),
    kind,
    name,
    active: true,
    icon: null,
    accountCode: null,
    limitAmount: null,
    employeePaid: false,
    currencyName: null,
  };
}

export const LOOKUPS = {
  meals: buildLookup(101, "expenseType", "Meals"),
  travel: buildLookup(102, "expenseType", "Travel"),
  mileage: { ...buildLookup(103, "expenseType", "Mileage"), icon: "navigation" },
  cash: buildLookup(104, "paymentType", "Cash"),
  cityRail: buildLookup(105, "merchant", "City Rail"),
  usd: buildLookup(106, "currency", "USD"),
  eur: buildLookup(107, "currency", "EUR"),
};

export const HARBOR_PROJECT: ProjectOption = {
  id: buildId(201),
  name: "Harbor Office",
  branchId: buildId(1),
  branchName: "Downtown studio",
  type: "internal",
  status: "active",
  usageCount: 0,
};

/** Today's 50.00 USD meal, a draft of the user that `buildUser` returns. */
export function buildExpense(overrides?: Partial<Expense>): Expense {
  const user = buildUser();
  return {
    id: buildId(301),
    userId: user.id,
    userName: user.displayName,
    userActive: true,
    projectId: HARBOR_PROJECT.id,
    projectName: HARBOR_PROJECT.name,
    branchId: HARBOR_PROJECT.branchId,
    date: getToday(),
    typeId: LOOKUPS.meals.id,
    typeName: LOOKUPS.meals.name,
    typeIcon: null,
    merchantId: null,
    merchantName: null,
    paymentTypeId: null,
    paymentTypeName: null,
    locationId: null,
    locationName: null,
    amount: "50.00",
    currency: "USD",
    taxAmount: null,
    fxRate: "1",
    fxRateDate: null,
    fxRateTyped: false,
    baseAmount: "50.00",
    isMileage: false,
    distance: null,
    distanceUnit: null,
    rate: null,
    note: "",
    billable: false,
    attributes: {},
    receiptKeys: [],
    state: "draft",
    version: 1,
    reason: null,
    submittedAt: null,
    imported: false,
    invoicedAt: null,
    reimbursementId: null,
    flags: [],
    ...overrides,
  };
}
