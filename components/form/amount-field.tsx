import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View, type TextInputProps } from "react-native";

import { BareInput, Text } from "@/components/ui";
import { getCurrencySymbol } from "@/libs/number-format";
import { spacing, typography } from "@/theme";

import { bindDecimalInput } from "./decimal-binding";
import type { FieldProps } from "./field-props";

const LARGEST_FONT_SIZE = 48;
/** The figure shrinks beyond this many characters, so that it fits a screen 320 points wide. */
const FULL_SIZE_CHARACTER_COUNT = 6;

type AmountFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<TextInputProps, "autoFocus" | "placeholder" | "keyboardType" | "inputMode"> & {
    currency?: string;
    suffix?: string;
    /** False for a figure that is free text, such as a duration. */
    decimal?: boolean;
    trailing?: ReactNode;
    caption?: string;
  };

/** The large figure at the top of a form. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  label,
  currency,
  suffix,
  decimal = true,
  trailing,
  caption,
  placeholder = "0",
  ...inputProps
}: AmountFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const binding = decimal ? bindDecimalInput(value, onChange) : { value, onChangeText: onChange };
  const error = fieldState.error?.message;
  const symbol = currency ? getCurrencySymbol(currency) : "";
  const shownText = binding.value || placeholder;

  const characterCount = symbol.length + shownText.length + (suffix?.length ?? 0);
  const fontSize = Math.max(
    LARGEST_FONT_SIZE * Math.min(FULL_SIZE_CHARACTER_COUNT / characterCount, 1) ** 0.85,
    18,
  );
  const font = { ...typography.figure, fontSize, lineHeight: undefined };

  return (
    <View style={styles.field}>
      <View style={styles.figureRow}>
        <View style={styles.figure}>
          <Text aria-hidden allowFontScaling={false} style={font}>
            {symbol}
          </Text>
          <View style={styles.inputFrame}>
            {/* An input has no intrinsic width, so an invisible copy of its text sizes it. */}
            <Text
              aria-hidden
              allowFontScaling={false}
              numberOfLines={1}
              style={[font, styles.sizer]}
            >
              {shownText}
            </Text>
            <BareInput
              ref={ref}
              aria-label={label}
              placeholder={placeholder}
              allowFontScaling={false}
              maxLength={20}
              onBlur={onBlur}
              style={[font, styles.input]}
              {...binding}
              {...inputProps}
            />
          </View>
          {suffix ? (
            <Text variant="heading" color="secondaryText" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {error || caption ? (
        <Text
          role={error ? "alert" : undefined}
          variant="notice"
          color={error ? "danger" : "secondaryText"}
          align="center"
        >
          {error ?? caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs },
  figureRow: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  figure: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  inputFrame: { flexShrink: 1, justifyContent: "center", minWidth: 44, minHeight: 58 },
  sizer: { opacity: 0, paddingRight: 6 },
  input: { position: "absolute", width: "100%", height: "100%" },
  suffix: { paddingTop: spacing.md },
});
