import type { TextInputProps } from "react-native";

import { formatDecimalInput, parseDecimalInput } from "@/libs/decimal-input";
import { getDeviceLocale } from "@/libs/locale";

/** Input props that show the locale's decimal separator while the form holds a dot. */
export function bindDecimalInput(
  value: string | null | undefined,
  onChange: (value: string) => void,
): Pick<TextInputProps, "inputMode" | "onChangeText"> & { value: string } {
  return {
    inputMode: "decimal",
    value: formatDecimalInput(value ?? "", getDeviceLocale().decimalSeparator),
    onChangeText: (text) => onChange(parseDecimalInput(text)),
  };
}
