import { useState, type ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";

import { OptionRow } from "./option-row";
import { OptionSheet } from "./option-sheet";
import type { PickerOption } from "./picker-options";

type CommonPickerProps<Value extends string> = {
  title: string;
  options: readonly PickerOption<Value>[];
  onClose: () => void;
};

type PickerProps<Value extends string> = CommonPickerProps<Value> & {
  value: Value | null | undefined;
  onSelect: (value: Value | null) => void;
  /** Adds a first option with this label, which selects null. */
  clearLabel?: string;
  /** Offers to add the searched text when no option has that label. */
  onCreate?: (name: string) => void;
};

export function Picker<Value extends string>({
  value,
  onSelect,
  clearLabel,
  onCreate,
  ...sheetProps
}: PickerProps<Value>): ReactNode {
  const { haptics } = useAdapters();

  const closePicker = (): void => {
    haptics.playHaptic("selection");
    sheetProps.onClose();
  };
  const selectValue = (selectedValue: Value | null): void => {
    closePicker();
    onSelect(selectedValue);
  };
  const createOption = (name: string): void => {
    closePicker();
    onCreate?.(name);
  };

  return (
    <OptionSheet
      {...sheetProps}
      selectedValue={value}
      onCreate={onCreate && createOption}
      firstRow={
        clearLabel && (
          <OptionRow
            role="radio"
            option={{ label: clearLabel }}
            checked={!value}
            onPress={() => selectValue(null)}
          />
        )
      }
      renderOption={(option) => (
        <OptionRow
          role="radio"
          option={option}
          checked={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      )}
    />
  );
}

type MultiPickerProps<Value extends string> = CommonPickerProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function MultiPicker<Value extends string>({
  values,
  onChange,
  ...sheetProps
}: MultiPickerProps<Value>): ReactNode {
  const [selectedValues, setSelectedValues] = useState([...values]);

  const toggleValue = (value: Value): void =>
    setSelectedValues((current) =>
      current.includes(value) ? current.filter((other) => other !== value) : [...current, value],
    );
  const applySelection = (): void => {
    sheetProps.onClose();
    onChange(selectedValues);
  };

  return (
    <OptionSheet
      {...sheetProps}
      action={{ label: "Done", onPress: applySelection }}
      renderOption={(option) => (
        <OptionRow
          role="checkbox"
          option={option}
          checked={selectedValues.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      )}
    />
  );
}
