import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BareInput, Icon, Text, type BareInputProps, type IconName } from "@/components/ui";
import { radius, spacing, useTheme } from "@/theme";

import { FieldLabel, FieldMessage } from "./field-message";

export type TextBoxProps = BareInputProps & {
  label: string;
  /** Shows the label as the placeholder, in place of a line above the box. */
  hideLabel?: boolean;
  icon?: IconName;
  suffix?: string;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
};

export function TextBox({
  label,
  hideLabel = false,
  icon,
  suffix,
  trailing,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.card;
  const borderColor = error ? colors.danger : restingBorderColor;

  return (
    <View>
      {!hideLabel && <FieldLabel label={label} />}
      <View style={[styles.box, { backgroundColor: colors.card, borderColor }]}>
        {icon && <Icon name={icon} size={18} />}
        <BareInput
          aria-label={label}
          placeholder={hideLabel ? label : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        <Suffix text={suffix} />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function Suffix({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="label" color="secondaryText">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 13,
    borderWidth: 1.5,
    borderRadius: radius.field,
  },
  input: { flex: 1, minHeight: 47 },
  multiline: { maxHeight: 180, paddingVertical: spacing.md, textAlignVertical: "top" },
  trailing: { marginRight: -spacing.md },
});
