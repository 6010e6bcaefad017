import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { FormSheet, InlineTextField, useZodForm } from "@/components/form";
import { findDurationError } from "@/components/time/duration-rules";
import { Banner, Button, Row, RowGroup, useOutcome } from "@/components/ui";
import { useHomeEntries } from "@/hooks/use-time-entries";
import { useTimerActions } from "@/hooks/use-timer";
import { formatInstant, formatLongDate } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { parseDuration } from "@/libs/duration-parse";
import { getWorkTitle, sumDayMinutes, sumMinutes, type DayMinutes } from "@/libs/time-entries";
import { isLongTimer, splitStoppedTimer } from "@/libs/timer";

import type { TimerSheetProps } from "./timer-boundary";

type ReviewValues = { days: { date: string; duration: string }[] };

function buildReviewSchema(loggedEntries: DayMinutes[]): z.ZodType<ReviewValues, ReviewValues> {
  const daySchema = z
    .object({ date: z.string(), duration: z.string() })
    .superRefine(({ date, duration }, context) => {
      if (duration.trim() === "" || parseDuration(duration) === 0) return;
      const message = findDurationError(duration, sumDayMinutes(loggedEntries, date));
      if (message) context.addIssue({ code: "custom", path: ["duration"], message });
    });
  return z.object({ days: z.array(daySchema) });
}

function parseDays(days: ReviewValues["days"]): DayMinutes[] {
  return days
    .map(({ date, duration }) => ({ date, minutes: parseDuration(duration) ?? 0 }))
    .filter(({ minutes }) => minutes > 0);
}

/** Confirms or corrects a timer that ran very long or does not fit its day. Cancel keeps it running. */
export function TimerReview({ timer, discardButton }: TimerSheetProps): ReactNode {
  const { finishTimer } = useTimerActions();
  const { showSuccess } = useOutcome();
  const { entries, rejectedIds } = useHomeEntries();
  const [timedDays] = useState(() => splitStoppedTimer(timer.startedAt, Date.now()));
  const form = useZodForm(buildReviewSchema(entries.filter(({ id }) => !rejectedIds.has(id))), {
    days: timedDays.map(({ date, minutes }) => ({ date, duration: formatDuration(minutes) })),
  });
  const correctedDays = parseDays(useWatch({ control: form.control, name: "days" }));

  async function saveDays({ days }: ReviewValues): Promise<void | false> {
    const confirmedDays = parseDays(days);
    if (confirmedDays.length === 0) {
      form.setError("days.0.duration", { message: "Enter a duration, or discard the timer." });
      return false;
    }
    await finishTimer(confirmedDays);
    showSuccess(`${formatDuration(sumMinutes(confirmedDays))} saved`);
  }

  function clearLaterDays(): void {
    for (let index = 1; index < timedDays.length; index += 1) {
      form.setValue(`days.${index}.duration`, "", { shouldDirty: true });
    }
  }

  const timedDuration = formatDuration(sumMinutes(timedDays));
  const message = isLongTimer(timedDays)
    ? `This timer ran for ${timedDuration}. If you forgot to stop it, correct the time.`
    : `${timedDuration} more would put a day over 24 hours. Shorten it, or cancel and fix the other entries.`;

  return (
    <FormSheet title="Check the time" form={form} onSave={saveDays}>
      <Banner tone="warning" icon="clock" message={message} />
      <RowGroup>
        <Row
          title={getWorkTitle(timer.work)}
          subtitle={`Started: ${formatInstant(new Date(timer.startedAt).toISOString())}`}
          figure={formatDuration(sumMinutes(correctedDays))}
        />
      </RowGroup>
      <RowGroup footer="Type 90, 1:30 or 1.5h. Leave a day empty to skip it.">
        {timedDays.map(({ date }, index) => (
          <InlineTextField
            key={date}
            control={form.control}
            name={`days.${index}.duration`}
            label={formatLongDate(date)}
            placeholder="Skip"
          />
        ))}
      </RowGroup>
      {correctedDays.length > 1 && (
        <Button variant="tinted" label="Keep only the first day" onPress={clearLaterDays} />
      )}
      {discardButton}
    </FormSheet>
  );
}
