import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { typography, useTheme } from "@/theme";

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input with the theme's font and colors and no frame. Its parent shows focus and errors. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it pushes a single line off the input's center.
  input: {
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
