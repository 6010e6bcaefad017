import type { ReactNode } from "react";

import type { AttributeEntity } from "@/api/generated/types.gen";
import { DetailRow, RowGroup } from "@/components/ui";
import { useCustomAttributesQuery } from "@/hooks/use-custom-attributes";
import { formatAttributeValue, type AttributeValues } from "@/libs/attribute-values";

type AttributeRowsProps = { entity: AttributeEntity; values: AttributeValues };

/** A card with the stored values, of inactive attributes too. Without any, it draws nothing. */
export function AttributeRows({ entity, values }: AttributeRowsProps): ReactNode {
  const attributes = useCustomAttributesQuery(entity).data ?? [];
  return (
    <RowGroup>
      {attributes.map(({ id, name, type }) => {
        const value = values[id];
        return (
          value && <DetailRow key={id} label={name} value={formatAttributeValue(type, value)} />
        );
      })}
    </RowGroup>
  );
}
