import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { AttributeFields } from "@/components/attributes/attribute-fields";
import { DateField, NoteField, PickerField, SegmentedField, SwitchField } from "@/components/form";
import { ProjectField } from "@/components/projects/project-field";
import { RowGroup } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useHomeQuery } from "@/hooks/use-home";
import { useTaskOptionsQuery } from "@/hooks/use-tasks";
import { addCalendarDays } from "@/libs/calendar";

import type { TimeFormInput, TimeFormValues } from "./time-form-values";

const KIND_OPTIONS = [
  { value: "business", label: "Business" },
  { value: "personal", label: "Personal" },
];

type WorkFieldsProps = {
  form: UseFormReturn<TimeFormInput, unknown, TimeFormValues>;
  /** The title of the initial task, which is not among the options once it is closed. */
  taskTitle?: string | null;
};

/** The fields that a time entry and a timer share. */
export function WorkFields({ form, taskTitle }: WorkFieldsProps): ReactNode {
  const { control, setValue } = form;
  const [mode, projectId, taskId, kind] = useWatch({
    control,
    name: ["mode", "projectId", "taskId", "kind"],
  });
  const { lockDate } = useCurrentUser().organization;
  const recentWork = useHomeQuery().data?.recentWork ?? [];
  const tasks = useTaskOptionsQuery().data ?? [];
  const taskOptions = tasks
    .filter((task) => task.projectId === projectId)
    .map((task) => ({
      value: task.id,
      label: task.title,
      detail: task.billable ? "Billable" : undefined,
      usageCount: recentWork.find((work) => work.taskId === task.id)?.useCount,
    }));

  function selectTask(selectedId: string | null): void {
    setValue("taskId", selectedId);
    setValue("billable", tasks.find(({ id }) => id === selectedId)?.billable ?? false);
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label="Kind of time"
        options={KIND_OPTIONS}
        onValueChange={(selectedKind) => selectedKind === "personal" && selectTask(null)}
      />
      <RowGroup>
        <ProjectField
          control={control}
          name="projectId"
          onValueChange={(selectedId) => selectedId !== projectId && selectTask(null)}
        />
        {(taskId !== null || (kind === "business" && taskOptions.length > 0)) && (
          <PickerField
            control={control}
            name="taskId"
            label="Task"
            options={taskOptions}
            clearLabel="No task"
            fallbackLabel={taskTitle ?? "Finished task"}
            onValueChange={selectTask}
          />
        )}
        {mode === "duration" && (
          <DateField
            control={control}
            name="date"
            label="Date"
            minimumDate={lockDate ? addCalendarDays(lockDate, 1) : undefined}
          />
        )}
        {kind === "business" && <SwitchField control={control} name="billable" label="Billable" />}
      </RowGroup>
      <AttributeFields control={control} name="attributes" entity="time" />
      <NoteField
        control={control}
        name="note"
        label="Note"
        hint={kind === "personal" ? "Only you can see the note of personal time." : undefined}
      />
    </>
  );
}
