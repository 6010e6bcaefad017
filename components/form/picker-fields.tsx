import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Keyboard, View } from "react-native";

import { MultiPicker, Picker, Row, type PickerOption } from "@/components/ui";

import { FieldMessage } from "./field-message";
import type { FieldProps } from "./field-props";

type ValueRowProps = {
  label: string;
  text: string;
  error?: string;
  disabled?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
  children: ReactNode;
};

/** A row that shows a field's value and opens the control that changes it. */
export function ValueRow(props: ValueRowProps): ReactNode {
  const { label, text, error, disabled, trailing, onPress, children } = props;
  const openControl = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <View>
      <Row
        plain
        title={label}
        value={text}
        accessibilityLabel={`${label}, ${text}`}
        chevron={!disabled && !trailing}
        trailing={trailing}
        onPress={disabled ? undefined : openControl}
      />
      <FieldMessage inRow error={error} />
      {children}
    </View>
  );
}

type PickerOptionsProps<Value extends string> = {
  options: readonly PickerOption<Value>[];
  placeholder?: string;
  /** Makes the choice optional: this option selects null. */
  clearLabel?: string;
  /** Shown when the value is not among the options, as for a deactivated lookup. */
  fallbackLabel?: string | null;
  onCreate?: (name: string) => void;
  disabled?: boolean;
};

type PickerRowProps<Value extends string> = PickerOptionsProps<Value> & {
  label: string;
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  error?: string;
};

export function PickerRow<Value extends string>(props: PickerRowProps<Value>): ReactNode {
  const { label, options, value, clearLabel, placeholder = clearLabel ?? "Choose" } = props;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <ValueRow
      label={label}
      text={selectedLabel ?? (value ? props.fallbackLabel : null) ?? placeholder}
      error={props.error}
      disabled={props.disabled}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Picker
          title={label}
          options={options}
          value={value}
          clearLabel={clearLabel}
          onSelect={props.onChange}
          onCreate={props.onCreate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ValueRow>
  );
}

type PickerFieldProps<Values extends FieldValues> = FieldProps<Values> &
  PickerOptionsProps<string> & { onValueChange?: (value: string | null) => void };

export function PickerField<Values extends FieldValues>({
  control,
  name,
  onValueChange,
  ...rowProps
}: PickerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerRow<string>
      {...rowProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value);
        onValueChange?.(value);
      }}
    />
  );
}

type MultiPickerFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<PickerOptionsProps<string>, "options" | "placeholder">;

export function MultiPickerField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  placeholder = "None",
}: MultiPickerFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const values: string[] = field.value;
  const labels = options
    .filter(({ value }) => values.includes(value))
    .map((option) => option.label);
  const summary = labels.length > 2 ? `${labels.length} selected` : labels.join(", ");
  return (
    <ValueRow
      label={label}
      text={summary || placeholder}
      error={fieldState.error?.message}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <MultiPicker
          title={label}
          options={options}
          values={values}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ValueRow>
  );
}
