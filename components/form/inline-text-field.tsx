import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { BareInput, Text, useHasLargeText, type BareInputProps } from "@/components/ui";
import { spacing } from "@/theme";

import { bindDecimalInput } from "./decimal-binding";
import { FieldMessage } from "./field-message";
import type { FieldProps } from "./field-props";
import { Suffix } from "./text-box";

type InlineTextOptions = Omit<BareInputProps, "value" | "onChangeText"> & {
  decimal?: boolean;
  suffix?: string;
  hint?: string;
};

type InlineTextRowProps = InlineTextOptions & {
  label: string;
  value: string | null | undefined;
  onChangeText: (text: string) => void;
  error?: string;
};

/** A text input as a row of a `RowGroup`, with its label at the start. */
export function InlineTextRow({
  label,
  value,
  onChangeText,
  decimal = false,
  suffix,
  hint,
  error,
  ...inputProps
}: InlineTextRowProps): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <View>
      <View style={[styles.row, isStacked && styles.stackedRow]}>
        <Text aria-hidden variant="label" style={isStacked ? styles.labelAbove : styles.label}>
          {label}
        </Text>
        <BareInput
          aria-label={label}
          value={value ?? ""}
          onChangeText={onChangeText}
          style={[styles.input, !isStacked && styles.inputAtEnd]}
          {...(decimal && bindDecimalInput(value, onChangeText))}
          {...inputProps}
        />
        <Suffix text={suffix} />
      </View>
      <FieldMessage inRow error={error} hint={hint} />
    </View>
  );
}

export function InlineTextField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldProps<Values> & InlineTextOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <InlineTextRow
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.lg },
  label: { maxWidth: "55%", paddingVertical: 10, paddingRight: 6 },
  stackedRow: { flexWrap: "wrap", rowGap: 0, paddingVertical: 10 },
  labelAbove: { width: "100%" },
  input: { flex: 1, minHeight: 48 },
  inputAtEnd: { textAlign: "right" },
});
