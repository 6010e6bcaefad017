import type { ExpenseUsage } from "@/api/generated/types.gen";

type UsageKey = "typeId" | "merchantId" | "paymentTypeId" | "locationId" | "currency";

/** Returns how many of the user's latest expenses have each value of `key`. */
export function countUsage(usage: readonly ExpenseUsage[], key: UsageKey): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of usage) {
    const value = entry[key];
    if (value !== null) counts.set(value, (counts.get(value) ?? 0) + entry.useCount);
  }
  return counts;
}
