import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { useTaskOptionsQuery } from "@/hooks/use-tasks";
import type { Work } from "@/libs/time-entries";

import type { TimeFormValues } from "./time-form-values";

/** Adds the names to a form's values. `initialWork` supplies those of a task that is closed. */
export function useWorkResolver(initialWork: Partial<Work>): (values: TimeFormValues) => Work {
  const projects = useProjectOptionsQuery().data;
  const tasks = useTaskOptionsQuery().data;
  return ({ projectId, taskId, kind, billable, note, attributes }) => {
    const project = projects?.find(({ id }) => id === projectId);
    const task = tasks?.find(({ id }) => id === taskId);
    return {
      projectId,
      projectName: project?.name ?? initialWork.projectName ?? "",
      taskId,
      taskTitle: taskId && (task?.title ?? initialWork.taskTitle ?? null),
      kind,
      billable: billable && kind === "business",
      note,
      attributes,
    };
  };
}
