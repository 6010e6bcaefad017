import type { AttributeValues } from "@/libs/attribute-values";

import { useCustomAttributesQuery } from "./use-custom-attributes";

/**
 * Returns a function that selects the values that a new record can take over from an earlier one.
 * A form hides an inactive attribute, and the server refuses a choice that was removed.
 */
export function useCopyAttributeValues(): (values: AttributeValues) => AttributeValues {
  const attributes = useCustomAttributesQuery().data ?? [];
  const isObsolete = (attributeId: string, value: string): boolean =>
    attributes.some(
      ({ id, active, type, choices }) =>
        id === attributeId && (!active || (type === "choice" && !choices.includes(value))),
    );
  return (values) =>
    Object.fromEntries(Object.entries(values).filter(([id, value]) => !isObsolete(id, value)));
}
