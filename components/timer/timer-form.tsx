import type { ReactNode } from "react";

import { FormSheet, useZodForm } from "@/components/form";
import { timeFormSchema } from "@/components/time/time-form-values";
import { useWorkResolver } from "@/components/time/use-work-resolver";
import { WorkFields } from "@/components/time/work-fields";
import { useTimerActions } from "@/hooks/use-timer";
import { getToday } from "@/libs/calendar";
import { formatInstant } from "@/libs/date-format";

import type { TimerSheetProps } from "./timer-boundary";
import { TimerFigure } from "./timer-figure";

/** Changes what the running timer is for. */
export function TimerForm({ timer, discardButton }: TimerSheetProps): ReactNode {
  const { changeTimerWork } = useTimerActions();
  const resolveWork = useWorkResolver(timer.work);
  const form = useZodForm(timeFormSchema, {
    ...timer.work,
    mode: "timer",
    date: getToday(),
    duration: "",
  });

  return (
    <FormSheet title="Timer" form={form} onSave={(values) => changeTimerWork(resolveWork(values))}>
      <TimerFigure
        startedAt={timer.startedAt}
        caption={`Started: ${formatInstant(new Date(timer.startedAt).toISOString())}`}
      />
      <WorkFields form={form} taskTitle={timer.work.taskTitle} />
      {discardButton}
    </FormSheet>
  );
}
