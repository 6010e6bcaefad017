import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { IconButton } from "@/components/ui";

import { bindDecimalInput } from "./decimal-binding";
import type { FieldProps } from "./field-props";
import { TextBox, type TextBoxProps } from "./text-box";

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextBoxProps, "value" | "onChangeText" | "error" | "ref"> & { decimal?: boolean };

export function TextField<Values extends FieldValues>({
  control,
  name,
  decimal = false,
  ...boxProps
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextBox
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(decimal && bindDecimalInput(value, onChange))}
      {...boxProps}
    />
  );
}

export function DecimalField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField decimal {...props} />;
}

export function NoteField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField multiline hideLabel placeholder="Add a note" {...props} />;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: TextFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off" : "eye"}
          label={isRevealed ? "Hide characters" : "Show characters"}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
