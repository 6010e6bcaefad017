import type { ReactNode } from "react";
import { z } from "zod";

import type { ProgressSchedule } from "@/api/generated/types.gen";
import { FormModal, PickerField, SwitchField, TextField, useZodForm } from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useUpdateProgressSchedule } from "@/hooks/use-deliveries";
import { formatLongDate, getWeekdayOptions } from "@/libs/date-format";

import { messageFormSchema } from "./message-schema";

const scheduleFormSchema = messageFormSchema.extend({
  enabled: z.boolean(),
  weekday: z.string().transform(Number),
});

type ProgressScheduleSheetProps = {
  projectId: string;
  schedule: ProgressSchedule;
  onClose: () => void;
};

export function ProgressScheduleSheet({
  projectId,
  schedule,
  onClose,
}: ProgressScheduleSheetProps): ReactNode {
  const { user } = useCurrentUser();
  const { showSuccess } = useOutcome();
  const updateSchedule = useUpdateProgressSchedule(projectId);
  const form = useZodForm(scheduleFormSchema, { ...schedule, weekday: String(schedule.weekday) });
  const { control } = form;

  return (
    <FormModal
      title="Weekly update"
      form={form}
      onSave={async (values) => {
        const { nextDate } = await updateSchedule.mutateAsync(values);
        if (nextDate) showSuccess(`Next update on ${formatLongDate(nextDate)}`);
        else showSuccess(values.enabled ? "Saved, but paused for now" : "Weekly update is off");
      }}
      onClose={onClose}
    >
      <RowGroup footer="Goes out in the morning with the previous week's hours and tasks. It shows no amounts or notes.">
        <SwitchField control={control} name="enabled" label="Send every week" />
        <PickerField control={control} name="weekday" label="Day" options={getWeekdayOptions()} />
      </RowGroup>
      <TextField
        multiline
        control={control}
        name="message"
        label="Message"
        placeholder="Opens every weekly update"
        hint={`Replies go to ${user.email}.`}
      />
    </FormModal>
  );
}
