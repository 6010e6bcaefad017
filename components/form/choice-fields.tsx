import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { ChoiceChips, SegmentedControl, SwitchRow, type Choice } from "@/components/ui";

import { FieldMessage } from "./field-message";
import type { FieldProps } from "./field-props";

type ChoiceFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Choice<string>[];
  onValueChange?: (value: string) => void;
};

function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
  onValueChange,
  Control,
}: ChoiceFieldProps<Values> & { Control: typeof SegmentedControl<string> }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View role="group" aria-label={label}>
      <Control
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onValueChange?.(value);
        }}
      />
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

export function ChipsField<Values extends FieldValues>(props: ChoiceFieldProps<Values>): ReactNode {
  return <ChoiceField {...props} Control={ChoiceChips} />;
}

export function SegmentedField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>,
): ReactNode {
  return <ChoiceField {...props} Control={SegmentedControl} />;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  ...rowProps
}: FieldProps<Values> & { subtitle?: string; disabled?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <SwitchRow {...rowProps} title={label} value={field.value} onValueChange={field.onChange} />
      <FieldMessage inRow error={fieldState.error?.message} />
    </View>
  );
}
