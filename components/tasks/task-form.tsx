import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import type { ProjectOption, Task } from "@/api/generated/types.gen";
import { AttributeFields } from "@/components/attributes/attribute-fields";
import {
  DateField,
  FormSheet,
  nameSchema,
  PickerField,
  requiredChoiceSchema,
  SwitchField,
  TextField,
  useZodForm,
} from "@/components/form";
import { PersonField } from "@/components/people/person-field";
import { ProjectField } from "@/components/projects/project-field";
import { RowGroup, useOutcome } from "@/components/ui";
import { useTaskStatusesQuery } from "@/hooks/use-task-statuses";
import { useSaveTask } from "@/hooks/use-tasks";

const taskFormSchema = z.object({
  title: nameSchema,
  projectId: requiredChoiceSchema,
  assigneeId: z.string().nullable(),
  statusId: z.string().nullable(),
  billable: z.boolean(),
  dueDate: z.string().nullable(),
  attributes: z.record(z.string(), z.string()),
});

/** A new task starts with the filters of the list that it is added to, so that it appears there. */
export type TaskDefaults = { projectId?: string; assigneeId?: string };

type TaskFormProps = { projects: ProjectOption[]; task?: Task; defaults?: TaskDefaults };

export function TaskForm({ projects, task, defaults }: TaskFormProps): ReactNode {
  const findProject = (projectId: string | null | undefined): ProjectOption | undefined =>
    projects.find(({ id }) => id === projectId);
  const activeProjects = projects.filter(({ status }) => status === "active");
  const initialProject =
    activeProjects.find(({ id }) => id === defaults?.projectId) ?? activeProjects[0];
  const form = useZodForm(
    taskFormSchema,
    task ?? {
      title: "",
      projectId: initialProject?.id ?? null,
      assigneeId: defaults?.assigneeId ?? null,
      statusId: null,
      billable: initialProject?.type === "customer",
      dueDate: null,
      attributes: {},
    },
  );
  const { control } = form;
  const project = findProject(useWatch({ control, name: "projectId" }));
  const statuses = (useTaskStatusesQuery().data ?? []).filter(({ active }) => active);
  const saveTask = useSaveTask(task?.id);
  const { showSuccess } = useOutcome();

  async function saveValues(values: z.output<typeof taskFormSchema>): Promise<void> {
    await saveTask.mutateAsync(values);
    showSuccess(task ? "Task saved" : "Task added");
  }

  function applyProjectDefaults(projectId: string | null): void {
    if (!task) form.setValue("billable", findProject(projectId)?.type === "customer");
  }

  return (
    <FormSheet title={task ? "Edit task" : "New task"} form={form} onSave={saveValues}>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!task}
      />
      <RowGroup>
        <ProjectField control={control} name="projectId" onValueChange={applyProjectDefaults} />
        <PersonField
          control={control}
          name="assigneeId"
          label="Assignee"
          clearLabel="Nobody"
          branchId={project?.branchId}
        />
        <PickerField
          control={control}
          name="statusId"
          label="Status"
          options={statuses.map(({ id, name }) => ({ value: id, label: name }))}
          placeholder={statuses.find(({ closed }) => !closed)?.name}
          fallbackLabel={task?.statusName}
        />
        <DateField control={control} name="dueDate" label="Due date" clearable />
        <SwitchField
          control={control}
          name="billable"
          label="Billable"
          subtitle="The default for time on this task"
        />
      </RowGroup>
      <AttributeFields control={control} name="attributes" entity="task" />
    </FormSheet>
  );
}
