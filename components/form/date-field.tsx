import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import { Button, IconButton } from "@/components/ui";
import { getToday } from "@/libs/calendar";
import { formatRelativeDate } from "@/libs/date-format";
import { useTheme } from "@/theme";

import type { FieldProps } from "./field-props";
import { ValueRow } from "./picker-fields";

type DateOptions = { clearable?: boolean; minimumDate?: string; maximumDate?: string };

type DateRowProps = DateOptions & {
  label: string;
  value: string | null | undefined;
  onChange: (date: string | null) => void;
  error?: string;
};

export function DateRow(props: DateRowProps): ReactNode {
  const { label, value, onChange, error, clearable = false, minimumDate, maximumDate } = props;
  const { DatePicker } = useAdapters();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const today = getToday();
  const initialDate = value || (maximumDate && maximumDate < today ? maximumDate : today);

  const selectDate = (date: string | null): void => {
    setIsOpen(false);
    onChange(date);
  };

  return (
    <ValueRow
      label={label}
      text={value ? formatRelativeDate(value) : "None"}
      error={error}
      onPress={() => setIsOpen(!isOpen)}
      trailing={
        clearable &&
        Boolean(value) && (
          <IconButton
            icon="x"
            label={`Clear ${label.toLowerCase()}`}
            color="muted"
            onPress={() => selectDate(null)}
          />
        )
      }
    >
      {isOpen && (
        <DatePicker
          label={label}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={colors.primary}
          onChange={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {/* iOS's calendar reports no change for a tap on the date that it opened on. */}
      {isOpen && !value && (
        <Button
          variant="plain"
          label={`Choose ${formatRelativeDate(initialDate)}`}
          onPress={() => selectDate(initialDate)}
        />
      )}
    </ValueRow>
  );
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FieldProps<Values> & DateOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateRow
      {...rowProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
