import type { ReactNode } from "react";

import { FormSheet, useZodForm } from "@/components/form";
import { timeFormSchema } from "@/components/time/time-form-values";
import { useWorkResolver } from "@/components/time/use-work-resolver";
import { WorkFields } from "@/components/time/work-fields";
import { Button, goBack } from "@/components/ui";
import { useTimerActions } from "@/hooks/use-timer";
import { getToday } from "@/libs/calendar";
import { formatInstant } from "@/libs/date-format";
import type { Timer } from "@/state/timer";

import { TimerFigure } from "./timer-figure";
import { useTimerControls } from "./use-timer-controls";

/** Changes what the running timer is for. */
export function TimerForm({ timer }: { timer: Timer }): ReactNode {
  const { changeTimerWork } = useTimerActions();
  const { discard } = useTimerControls();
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
        caption={`Started ${formatInstant(new Date(timer.startedAt).toISOString())}`}
      />
      <WorkFields form={form} taskTitle={timer.work.taskTitle} />
      <Button
        variant="danger"
        label="Discard timer"
        onPress={async () => (await discard()) && goBack()}
      />
    </FormSheet>
  );
}
