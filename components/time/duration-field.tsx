import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { AmountField } from "@/components/form";
import { ChoiceChips } from "@/components/ui";
import { formatDuration } from "@/libs/duration-format";
import { parseDuration } from "@/libs/duration-parse";
import { formatCount } from "@/libs/number-format";

import type { TimeFormInput, TimeFormValues } from "./time-form-values";

const COMMON_DURATIONS = [15, 30, 60, 120, 240, 480].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

/** Spelled out, so that a typed "8" is not mistaken for 8 hours. */
function describeDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatCount(minutes, "minute");
  const hourText = formatCount(hours, "hour");
  return minutes === 0 ? hourText : `${hourText} ${formatCount(minutes, "minute")}`;
}

type DurationFieldProps = {
  form: UseFormReturn<TimeFormInput, unknown, TimeFormValues>;
  autoFocus: boolean;
};

export function DurationField({ form, autoFocus }: DurationFieldProps): ReactNode {
  const minutes = parseDuration(useWatch({ control: form.control, name: "duration" }));
  const selectDuration = (selectedMinutes: number): void =>
    form.setValue("duration", formatDuration(selectedMinutes), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <>
      <AmountField
        control={form.control}
        name="duration"
        label="Duration"
        decimal={false}
        placeholder="0:00"
        keyboardType="numbers-and-punctuation"
        autoFocus={autoFocus}
        caption={minutes === null ? "Type 90, 1:30, 1h30 or 1.5h" : describeDuration(minutes)}
      />
      <ChoiceChips options={COMMON_DURATIONS} value={minutes} onChange={selectDuration} />
    </>
  );
}
