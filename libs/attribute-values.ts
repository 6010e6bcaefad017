import type { AttributeType } from "@/api/generated/types.gen";

import { formatFullDate } from "./date-format";
import { formatDecimalInput } from "./decimal-input";
import { getDeviceLocale } from "./locale";

/** A record's custom attribute values, by attribute id. */
export type AttributeValues = Record<string, string>;

/** An empty `value` removes the attribute. */
export function setAttributeValue(
  values: AttributeValues,
  attributeId: string,
  value: string | null,
): AttributeValues {
  const entries = Object.entries({ ...values, [attributeId]: value ?? "" });
  return Object.fromEntries(entries.filter(([, entryValue]) => entryValue !== ""));
}

export function formatAttributeValue(type: AttributeType, value: string): string {
  if (type === "date") return formatFullDate(value);
  // Without grouping, since a number may be a year or an order number.
  if (type === "number") return formatDecimalInput(value, getDeviceLocale().decimalSeparator);
  return value;
}

/** Builds a list's repeatable `attribute` query parameter. */
export function toAttributeFilters(values: AttributeValues): string[] {
  return Object.entries(values).map(([attributeId, value]) => `${attributeId}:${value}`);
}

/** Whether `text` is a number that the server accepts, or the start of one. */
export function isNumberPrefix(text: string): boolean {
  return /^-?\d{0,15}(\.\d{0,10})?$/.test(text);
}

/** Completes a number prefix: ".5" gives "0.5", "12." gives "12", and "-" gives "". */
export function completeNumber(prefix: string): string {
  return /\d/.test(prefix) ? prefix.replace(/\.$/, "").replace(/^(-?)\./, "$10.") : "";
}
