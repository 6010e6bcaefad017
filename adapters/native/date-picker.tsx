import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format, parseISO } from "date-fns";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "../control-types";

// parseISO reads a date without a time as local midnight, so the day never shifts.
function buildPickerOptions({ value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  return {
    mode: "date" as const,
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => void onChange(format(date, "yyyy-MM-dd")),
  };
}

function InlineCalendar(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display="inline"
      accentColor={props.accentColor}
      accessibilityLabel={props.label}
      style={{ alignSelf: "center" }}
    />
  );
}

function CalendarDialog(props: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    const { onChange, onDismiss } = props;
    const confirmDate = (date: string): void => {
      onChange(date);
      onDismiss();
    };
    DateTimePickerAndroid.open({
      ...buildPickerOptions({ ...props, onChange: confirmDate }),
      onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

export const DatePicker = Platform.OS === "android" ? CalendarDialog : InlineCalendar;
