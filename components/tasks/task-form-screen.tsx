import type { ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { FormSource } from "@/components/form";
import { NoPermissionSheet } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { useTaskQuery } from "@/hooks/use-tasks";

import { TaskForm } from "./task-form";

export type TaskFormParameters = { id?: string; projectId?: string };

function FormWithProjects({ task, projectId }: { task?: Task; projectId?: string }): ReactNode {
  return (
    <FormSource title={task ? "Edit task" : "New task"} query={useProjectOptionsQuery()}>
      {(projects) => <TaskForm projects={projects} task={task} initialProjectId={projectId} />}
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

export function TaskFormScreen({ id, projectId }: TaskFormParameters): ReactNode {
  const can = useCan();
  if (!can("task", id ? "update" : "add")) {
    return <NoPermissionSheet title="Task" />;
  }
  return id ? <EditedTaskForm id={id} /> : <FormWithProjects projectId={projectId} />;
}
