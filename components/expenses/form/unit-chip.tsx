import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { Chip, Picker, type PickerOption } from "@/components/ui";

type UnitChipProps<Value extends string> = {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The currency or distance unit beside the form's large figure. */
export function UnitChip<Value extends string>(props: UnitChipProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <>
      <Chip
        label={value}
        accessibilityLabel={`${label}, ${value}`}
        trailingIcon="chevron-down"
        onPress={openPicker}
      />
      {isOpen && (
        <Picker
          title={label}
          options={options}
          value={value}
          onSelect={(selectedValue) => selectedValue && onChange(selectedValue)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
