import type { ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { FormSource } from "@/components/form";
import { NoProjectSheet } from "@/components/projects/no-project-sheet";
import { NoPermissionSheet } from "@/components/ui";
import { useActiveProjectIds } from "@/hooks/use-active-project-ids";
import { useCan } from "@/hooks/use-current-user";
import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { useTaskQuery } from "@/hooks/use-tasks";

import { TaskForm, type TaskDefaults } from "./task-form";

export type TaskFormParameters = TaskDefaults & { id?: string };

function FormWithProjects(props: { task?: Task; defaults?: TaskDefaults }): ReactNode {
  return (
    <FormSource title={props.task ? "Edit task" : "New task"} query={useProjectOptionsQuery()}>
      {(projects) => <TaskForm projects={projects} {...props} />}
    </FormSource>
  );
}

function EditedTaskForm({ id }: { id: string }): ReactNode {
  return (
    <FormSource title="Edit task" query={useTaskQuery(id)}>
      {(task) => <FormWithProjects task={task} />}
    </FormSource>
  );
}

export function TaskFormScreen({ id, ...defaults }: TaskFormParameters): ReactNode {
  const can = useCan();
  const activeProjectIds = useActiveProjectIds();
  if (!can("task", id ? "update" : "add")) return <NoPermissionSheet title="Task" />;
  if (id) return <EditedTaskForm id={id} />;
  if (activeProjectIds?.length === 0) return <NoProjectSheet title="New task" />;
  return <FormWithProjects defaults={defaults} />;
}
