import Big from "big.js";

import type { Expense, ExpensePreset, Organization } from "@/api/generated/types.gen";

import { getDefaultMileageRate } from "./mileage";

/** The values that a favorite or a duplicate takes over: not the date, receipts or exchange rate. */
export function buildExpensePreset(expense: Expense, organization: Organization): ExpensePreset {
  const { isMileage, rate, distanceUnit } = expense;
  const hasDefaultRate =
    rate && distanceUnit && new Big(rate).eq(getDefaultMileageRate(organization, distanceUnit));
  return {
    projectId: expense.projectId,
    typeId: expense.typeId,
    merchantName: expense.merchantName,
    paymentTypeId: expense.paymentTypeId,
    locationName: expense.locationName,
    amount: isMileage ? null : expense.amount,
    currency: isMileage ? null : expense.currency,
    taxAmount: expense.taxAmount,
    isMileage,
    distance: expense.distance,
    distanceUnit,
    rate: hasDefaultRate ? null : rate,
    note: expense.note,
    billable: expense.billable,
    attributes: expense.attributes,
  };
}
