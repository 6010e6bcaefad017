import type { DatePickerProps } from "@/adapters/control-types";
import { radius, spacing, typography, useTheme } from "@/theme";

export function DatePicker(props: DatePickerProps) {
  const { label, value, minimumDate, maximumDate, onChange, onDismiss } = props;
  const { colors, scheme } = useTheme();

  function confirmDate(date: string) {
    onChange(date);
    onDismiss();
  }

  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value && confirmDate(target.value)}
      style={{
        margin: spacing.md,
        padding: spacing.md,
        border: "none",
        borderRadius: radius.field,
        background: colors.fill,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: typography.label.fontFamily,
        fontSize: typography.label.fontSize,
      }}
    />
  );
}
