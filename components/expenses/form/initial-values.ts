import type { Expense, ExpensePreset } from "@/api/generated/types.gen";
import { getToday } from "@/libs/calendar";
import { trimDecimal } from "@/libs/decimal-input";
import { getDefaultMileageRate } from "@/libs/expenses/mileage";

import {
  findActiveLookup,
  findLookupByName,
  listActiveLookups,
  listOpenProjects,
  type ExpenseFormContext,
} from "./form-context";
import type { ExpenseFormValues, ExpenseKind } from "./form-schema";

// Types can be renamed, so the first entry finds Other or Mileage by its icon.
const DEFAULT_TYPE_ICONS = { expense: "tag", mileage: "navigation" };

function toFieldText(value: string | null, minimumDecimals = 0): string {
  return value === null ? "" : trimDecimal(value, minimumDecimals);
}

/** The type of the user's last entry of `kind`, or else one whose icon suits that kind. */
export function getDefaultTypeId(context: ExpenseFormContext, kind: ExpenseKind): string | null {
  const isMileage = kind === "mileage";
  const types = listActiveLookups(context, "expenseType");
  const lastEntry = context.usage.find((entry) => entry.isMileage === isMileage);
  const defaultType =
    findActiveLookup(context, lastEntry?.typeId) ??
    types.find((type) => type.icon === DEFAULT_TYPE_ICONS[kind]) ??
    types.find((type) => type.icon !== DEFAULT_TYPE_ICONS.mileage) ??
    types[0];
  return defaultType?.id ?? null;
}

/** Returns the first of `projectIds` that takes entries, or else the most used project. */
function chooseProjectId(
  context: ExpenseFormContext,
  projectIds: (string | undefined)[],
): string | null {
  const openIds = listOpenProjects(context).map((project) => project.id);
  return projectIds.find((id) => id && openIds.includes(id)) ?? openIds[0] ?? null;
}

function chooseCurrency(context: ExpenseFormContext, currency: string | null | undefined): string {
  const lookup = findLookupByName(context, "currency", currency);
  return lookup?.active ? lookup.name : context.currentUser.organization.baseCurrency;
}

/** Prefills a new entry from the last one, except the merchant: that rarely repeats at once. */
export function buildNewValues(
  context: ExpenseFormContext,
  kind: ExpenseKind,
  requestedProjectId?: string,
): ExpenseFormValues {
  const { organization } = context.currentUser;
  const lastPurchase = context.usage.find((entry) => !entry.isMileage);
  const lastTrip = context.usage.find((entry) => entry.isMileage);
  const lastEntry = kind === "mileage" ? lastTrip : lastPurchase;
  const projectId = chooseProjectId(context, [requestedProjectId, lastEntry?.projectId]);
  const distanceUnit = lastTrip?.distanceUnit ?? organization.distanceUnit;
  return {
    kind,
    amount: "",
    currency: chooseCurrency(context, lastPurchase?.currency),
    fxRate: "",
    taxAmount: "",
    merchantName: null,
    paymentTypeId: findActiveLookup(context, lastPurchase?.paymentTypeId)?.id ?? null,
    distance: "",
    distanceUnit,
    rate: getDefaultMileageRate(organization, distanceUnit),
    typeId: getDefaultTypeId(context, kind),
    projectId,
    date: getToday(),
    locationName: findActiveLookup(context, lastEntry?.locationId)?.name ?? null,
    receiptKeys: [],
    billable: lastEntry?.projectId === projectId && lastEntry.billable,
    note: "",
    attributes: {},
  };
}

/** Starts from a favorite or a duplicate, without the choices that are no longer available. */
export function buildPresetValues(
  context: ExpenseFormContext,
  preset: ExpensePreset,
): ExpenseFormValues {
  const values = buildNewValues(context, preset.isMileage ? "mileage" : "expense");
  const distanceUnit = preset.distanceUnit ?? values.distanceUnit;
  const isProjectOpen = listOpenProjects(context).some(({ id }) => id === preset.projectId);
  return {
    ...values,
    amount: toFieldText(preset.amount, 2),
    currency: chooseCurrency(context, preset.currency),
    taxAmount: toFieldText(preset.taxAmount, 2),
    merchantName: preset.merchantName,
    paymentTypeId: findActiveLookup(context, preset.paymentTypeId)?.id ?? null,
    distance: toFieldText(preset.distance),
    distanceUnit,
    rate: trimDecimal(
      preset.rate ?? getDefaultMileageRate(context.currentUser.organization, distanceUnit),
      2,
    ),
    typeId: findActiveLookup(context, preset.typeId)?.id ?? null,
    projectId: isProjectOpen ? preset.projectId : null,
    locationName: preset.locationName,
    billable: preset.billable,
    note: preset.note,
    attributes: preset.attributes,
  };
}

export function buildEditValues(context: ExpenseFormContext, expense: Expense): ExpenseFormValues {
  return {
    ...buildPresetValues(context, expense),
    amount: expense.isMileage ? "" : toFieldText(expense.amount, 2),
    currency: expense.currency,
    fxRate: expense.fxRateTyped ? toFieldText(expense.fxRate) : "",
    paymentTypeId: expense.paymentTypeId,
    typeId: expense.typeId,
    projectId: expense.projectId,
    date: expense.date,
    receiptKeys: expense.receiptKeys,
  };
}
