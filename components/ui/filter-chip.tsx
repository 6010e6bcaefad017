import { useState, type ReactNode } from "react";

import { Chip } from "./chip";
import { Picker } from "./picker";
import type { PickerOption } from "./picker-options";

type FilterChipProps<Value extends string> = {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
};

export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={selectedOption?.label ?? label}
        accessibilityLabel={`${label}, ${selectedOption?.label ?? "any"}`}
        selected={Boolean(value)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          title={label}
          options={options}
          value={value}
          clearLabel="Any"
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
