import type { ReactNode } from "react";
import { get, useController, type FieldValues } from "react-hook-form";

import type { AttributeEntity } from "@/api/generated/types.gen";
import type { FieldProps } from "@/components/form";
import { RowGroup } from "@/components/ui";
import { useCustomAttributesQuery } from "@/hooks/use-custom-attributes";
import { setAttributeValue, type AttributeValues } from "@/libs/attribute-values";

import { AttributeInput } from "./attribute-input";

type AttributeFieldsProps<Values extends FieldValues> = Omit<FieldProps<Values>, "label"> & {
  entity: AttributeEntity;
};

/** A card with an input for each active attribute of `entity`. Without any, it draws nothing. */
export function AttributeFields<Values extends FieldValues>({
  control,
  name,
  entity,
}: AttributeFieldsProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const attributes = useCustomAttributesQuery(entity).data ?? [];
  const values: AttributeValues = field.value ?? {};

  return (
    <RowGroup>
      {attributes
        .filter((attribute) => attribute.active)
        .map((attribute) => (
          <AttributeInput
            key={attribute.id}
            attribute={attribute}
            value={values[attribute.id]}
            error={get(fieldState.error, `${attribute.id}.message`)}
            onChange={(value) => field.onChange(setAttributeValue(values, attribute.id, value))}
          />
        ))}
    </RowGroup>
  );
}
