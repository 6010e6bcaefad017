import type { LookupKind } from "@/api/generated/types.gen";
import { getLookupIcon } from "@/components/lookups/lookup-icon";
import { sortByUsage, type PickerOption } from "@/components/ui";
import { countUsage } from "@/libs/expenses/usage";

import { listActiveLookups, type ExpenseFormContext } from "./form-context";
import type { ExpenseKind } from "./form-schema";

const USAGE_KEYS = {
  merchant: "merchantId",
  location: "locationId",
  paymentType: "paymentTypeId",
} as const;

/** A payment type's value is its id. Merchants and locations go by name. */
export function buildLookupOptions(
  context: ExpenseFormContext,
  kind: keyof typeof USAGE_KEYS & LookupKind,
): PickerOption[] {
  const counts = countUsage(context.usage, USAGE_KEYS[kind]);
  return listActiveLookups(context, kind).map(({ id, name }) => ({
    value: kind === "paymentType" ? id : name,
    label: name,
    usageCount: counts.get(id),
  }));
}

/** The base currency comes first, and then the others by use. */
export function buildCurrencyOptions(context: ExpenseFormContext): PickerOption[] {
  const counts = countUsage(context.usage, "currency");
  counts.set(context.currentUser.organization.baseCurrency, Number.MAX_SAFE_INTEGER);
  return listActiveLookups(context, "currency").map(({ name, currencyName }) => ({
    value: name,
    label: name,
    detail: currencyName ?? undefined,
    usageCount: counts.get(name),
  }));
}

/** `firstTypeId` comes first, so that its chip is in view, and is offered even when inactive. */
export function buildTypeOptions(
  context: ExpenseFormContext,
  kind: ExpenseKind,
  firstTypeId: string | null,
): PickerOption[] {
  const usageOfKind = context.usage.filter((entry) => entry.isMileage === (kind === "mileage"));
  const counts = countUsage(usageOfKind, "typeId");
  const types = context.lookups.filter(
    (lookup) => lookup.kind === "expenseType" && (lookup.active || lookup.id === firstTypeId),
  );
  return sortByUsage(
    types.map(({ id, name, icon }) => ({
      value: id,
      label: name,
      icon: getLookupIcon(icon).icon,
      usageCount: id === firstTypeId ? Number.MAX_SAFE_INTEGER : counts.get(id),
    })),
  );
}
