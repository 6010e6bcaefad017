import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";

import { BareInput, Text } from "@/components/ui";
import { spacing } from "@/theme";

import { bindDecimalInput } from "./decimal-binding";
import { FieldMessage } from "./field-message";
import type { FieldProps } from "./field-props";
import { Affix } from "./text-box";

type InlineTextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextInputProps, "value" | "onChangeText"> & {
    decimal?: boolean;
    suffix?: string;
    hint?: string;
  };

/** A text input as a row of a `RowGroup`, with its label at the start. */
export function InlineTextField<Values extends FieldValues>({
  control,
  name,
  label,
  decimal = false,
  suffix,
  hint,
  ...inputProps
}: InlineTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View>
      <View style={styles.row}>
        <Text aria-hidden variant="label" style={styles.label}>
          {label}
        </Text>
        <BareInput
          ref={ref}
          aria-label={label}
          value={value ?? ""}
          onChangeText={onChange}
          onBlur={onBlur}
          style={styles.input}
          {...(decimal && bindDecimalInput(value, onChange))}
          {...inputProps}
        />
        <Affix text={suffix} />
      </View>
      <FieldMessage inRow error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.lg },
  label: { maxWidth: "55%", paddingVertical: 10, paddingRight: 6 },
  input: { flex: 1, minHeight: 48, textAlign: "right" },
});
