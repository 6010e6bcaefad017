import type { ReactNode } from "react";
import { z } from "zod";

import type { TaskStatus } from "@/api/generated/types.gen";
import { FormModal, nameSchema, SwitchField, TextField, useZodForm } from "@/components/form";
import { RowGroup, useOutcome } from "@/components/ui";
import { useSaveTaskStatus } from "@/hooks/use-task-statuses";

const taskStatusFormSchema = z.object({
  name: nameSchema,
  closed: z.boolean(),
  active: z.boolean(),
});

type TaskStatusFormProps = { status?: TaskStatus; onClose: () => void };

export function TaskStatusForm({ status, onClose }: TaskStatusFormProps): ReactNode {
  const saveStatus = useSaveTaskStatus();
  const { showSuccess } = useOutcome();
  const form = useZodForm(
    taskStatusFormSchema,
    status ?? { name: "", closed: false, active: true },
  );

  return (
    <FormModal
      title={status ? "Edit status" : "New status"}
      form={form}
      onSave={async (values) => {
        await saveStatus.mutateAsync({ ...values, id: status?.id });
        showSuccess(`${values.name} saved`);
      }}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" autoFocus={!status} />
      <RowGroup>
        <SwitchField
          control={form.control}
          name="closed"
          label="Counts as done"
          subtitle="Tasks with this status no longer show on Home."
        />
        {status && (
          <SwitchField
            control={form.control}
            name="active"
            label="Active"
            subtitle="When off, tasks can't be moved to it. Those that have it keep it."
          />
        )}
      </RowGroup>
    </FormModal>
  );
}
