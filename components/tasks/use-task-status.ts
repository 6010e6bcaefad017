import type { TaskStatusChange, TaskSummary } from "@/api/generated/types.gen";
import { useOutcome } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useChangeTaskStatus } from "@/hooks/use-tasks";

interface TaskStatusControl {
  canChange: boolean;
  /** The change that is being sent, to show it at once. */
  pendingChange: TaskStatusChange | undefined;
  changeStatus(change: TaskStatusChange): void;
}

export function useTaskStatus(task: TaskSummary): TaskStatusControl {
  const can = useCan();
  const { user } = useCurrentUser();
  const mutation = useChangeTaskStatus();
  const { showSuccess, showError } = useOutcome();
  // A list reuses a row's component for another task.
  const isPending = mutation.isPending && mutation.variables.id === task.id;

  return {
    canChange: can("task", "update") || task.assigneeId === user.id,
    pendingChange: isPending ? mutation.variables.change : undefined,
    changeStatus: (change) =>
      void mutation
        .mutateAsync({ id: task.id, change })
        .then(({ title, statusName }) => showSuccess(`${title}: ${statusName}`), showError),
  };
}
