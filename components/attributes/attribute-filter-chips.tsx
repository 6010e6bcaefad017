import { useState, type ReactNode } from "react";

import type { AttributeEntity, CustomAttribute } from "@/api/generated/types.gen";
import { Button, Chip, FilterChip, ModalSheet, RowGroup } from "@/components/ui";
import { useCustomAttributesQuery } from "@/hooks/use-custom-attributes";
import {
  formatAttributeValue,
  setAttributeValue,
  type AttributeValues,
} from "@/libs/attribute-values";

import { AttributeInput } from "./attribute-input";

type ValueFilterProps = {
  attribute: CustomAttribute;
  value: string | undefined;
  onChange: (value: string | null) => void;
};

function ValueFilterSheet(props: ValueFilterProps & { onClose: () => void }): ReactNode {
  const { attribute, value, onChange, onClose } = props;
  const [editedValue, setEditedValue] = useState(value ?? null);

  const applyFilter = (filterValue: string | null): void => {
    onClose();
    onChange(filterValue?.trim() ?? null);
  };

  return (
    <ModalSheet
      title="Filter"
      action={{ label: "Apply", onPress: () => applyFilter(editedValue) }}
      onClose={onClose}
    >
      <RowGroup
        footer={`Shows what ${attribute.type === "text" ? "contains this text" : "has exactly this value"}.`}
      >
        <AttributeInput
          attribute={attribute}
          value={editedValue ?? undefined}
          onChange={setEditedValue}
        />
      </RowGroup>
      {value ? (
        <Button variant="tinted" label="Clear filter" onPress={() => applyFilter(null)} />
      ) : null}
    </ModalSheet>
  );
}

function ValueFilterChip(props: ValueFilterProps): ReactNode {
  const { attribute, value, onChange } = props;
  const { name, type, choices } = attribute;
  const [isOpen, setIsOpen] = useState(false);

  if (type === "choice") {
    const options = choices.map((choice) => ({ value: choice, label: choice }));
    return <FilterChip label={name} options={options} value={value} onChange={onChange} />;
  }
  return (
    <>
      <Chip
        role="button"
        label={value ? `${name}: ${formatAttributeValue(type, value)}` : name}
        selected={Boolean(value)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ValueFilterSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

type AttributeFilterChipsProps = {
  entity: AttributeEntity;
  values: AttributeValues;
  onChange: (values: AttributeValues) => void;
};

/** One chip for each active attribute of `entity`, to place in a `ChipRow`. */
export function AttributeFilterChips(props: AttributeFilterChipsProps): ReactNode {
  const { entity, values, onChange } = props;
  const attributes = useCustomAttributesQuery(entity).data ?? [];
  return attributes
    .filter((attribute) => attribute.active || attribute.id in values)
    .map((attribute) => (
      <ValueFilterChip
        key={attribute.id}
        attribute={attribute}
        value={values[attribute.id]}
        onChange={(value) => onChange(setAttributeValue(values, attribute.id, value))}
      />
    ));
}
