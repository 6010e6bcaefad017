import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { useAdapters } from "@/adapters/adapters-context";
import type { TimeEntry } from "@/api/generated/types.gen";
import { FormSheet, SegmentedField, useZodForm } from "@/components/form";
import { TimerFigure } from "@/components/timer/timer-figure";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import { Banner, goBack, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useSaveTimeEntry } from "@/hooks/use-save-time-entry";
import { useMergedEntries, useWeekQuery } from "@/hooks/use-time-entries";
import { getToday, getWeekStart } from "@/libs/calendar";
import { formatDuration } from "@/libs/duration-format";
import { parseDuration } from "@/libs/duration-parse";
import { isLocked } from "@/libs/entry-rules";
import { getMessageForCode } from "@/libs/error-messages";
import { sumDayMinutes, type DayMinutes, type Work } from "@/libs/time-entries";

import { DurationField } from "./duration-field";
import { findDurationError } from "./duration-rules";
import { timeFormSchema, type TimeFormInput, type TimeFormValues } from "./time-form-values";
import { useWorkResolver } from "./use-work-resolver";
import { WorkFields } from "./work-fields";

const MODE_OPTIONS = [
  { value: "duration", label: "Duration" },
  { value: "timer", label: "Timer" },
];

export type TimeFormDefaults = Partial<Work & DayMinutes>;

type TimeFormProps = {
  initialValues: TimeFormDefaults;
  /** The entry that is being edited. */
  entry?: TimeEntry;
  /** Why the server refused the entry's last write. */
  rejectionCode?: string | null;
};

function buildDefaultValues(values: TimeFormDefaults): TimeFormInput {
  return {
    mode: "duration",
    duration: values.minutes ? formatDuration(values.minutes) : "",
    date: values.date ?? getToday(),
    projectId: values.projectId ?? null,
    taskId: values.taskId ?? null,
    kind: values.kind ?? "business",
    billable: values.billable ?? false,
    note: values.note ?? "",
    attributes: values.attributes ?? {},
  };
}

export function TimeForm({ initialValues, entry, rejectionCode }: TimeFormProps): ReactNode {
  const { device } = useAdapters();
  const { lockDate, weekStartDay } = useCurrentUser().organization;
  const [id] = useState(() => entry?.id ?? device.generateId());
  const form = useZodForm(timeFormSchema, buildDefaultValues(initialValues));
  const [mode, date] = useWatch({ control: form.control, name: ["mode", "date"] });
  const weekQuery = useWeekQuery(getWeekStart(date, weekStartDay));
  const week = useMergedEntries(weekQuery.data?.entries, weekQuery.dataUpdatedAt);
  const resolveWork = useWorkResolver(initialValues);
  const saveTimeEntry = useSaveTimeEntry();
  const timer = useTimerControls();
  const { showSuccess } = useOutcome();

  /** Makes the server's checks now, because a queued write learns of a refusal only later. */
  function checkDay(values: TimeFormValues): boolean {
    const otherEntries = week.entries.filter(
      (other) => other.id !== id && !week.rejectedIds.has(other.id),
    );
    const durationError = findDurationError(
      values.duration,
      sumDayMinutes(otherEntries, values.date),
    );
    const isDateLocked = isLocked(values.date, lockDate);
    if (durationError) form.setError("duration", { message: durationError });
    if (isDateLocked) form.setError("date", { message: getMessageForCode("period_locked") });
    return !durationError && !isDateLocked;
  }

  async function saveValues(values: TimeFormValues): Promise<TimeFormValues | false> {
    if (values.mode === "timer") return values;
    const minutes = parseDuration(values.duration);
    if (minutes === null || !checkDay(values)) return false;
    await saveTimeEntry({ ...resolveWork(values), id, date: values.date, minutes }, entry);
    showSuccess(`${formatDuration(minutes)} saved`);
    return values;
  }

  /** Switching the method is not an edit that Cancel should ask about. */
  function resetMode(value: string): void {
    form.resetField("mode", { defaultValue: value === "timer" ? "timer" : "duration" });
  }

  function closeForm(values: TimeFormValues): void {
    goBack();
    // After closing, because stopping an earlier timer may open a sheet of its own.
    if (values.mode === "timer") void timer.start(resolveWork(values));
  }

  return (
    <FormSheet
      title={entry ? "Edit time" : "New time entry"}
      form={form}
      saveLabel={mode === "timer" ? "Start" : "Save"}
      onSave={saveValues}
      onSaved={closeForm}
    >
      {rejectionCode ? <Banner tone="warning" message={getMessageForCode(rejectionCode)} /> : null}
      {!entry && (
        <SegmentedField
          control={form.control}
          name="mode"
          label="Method"
          options={MODE_OPTIONS}
          onValueChange={resetMode}
        />
      )}
      {mode === "timer" ? (
        <TimerFigure caption="It keeps running when you close the app." />
      ) : (
        <DurationField form={form} autoFocus={initialValues.minutes === undefined} />
      )}
      <WorkFields form={form} taskTitle={initialValues.taskTitle} />
    </FormSheet>
  );
}
