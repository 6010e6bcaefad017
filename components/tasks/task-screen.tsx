import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { AttributeRows } from "@/components/attributes/attribute-rows";
import { RunningTimerRow } from "@/components/timer/running-timer-row";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import {
  Banner,
  Button,
  ChoiceChips,
  DetailRow,
  goBack,
  QueryBoundary,
  RowGroup,
  RowMenu,
  Screen,
  useConfirmedAction,
} from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan } from "@/hooks/use-current-user";
import { useTaskStatusesQuery } from "@/hooks/use-task-statuses";
import { useDeleteTask, useTaskQuery } from "@/hooks/use-tasks";
import { useRunningTimer } from "@/hooks/use-timer";
import { formatLongDate } from "@/libs/date-format";
import { formatDueDate } from "@/libs/due-date";
import { formatDuration } from "@/libs/duration-format";
import { buildTaskWork } from "@/libs/time-entries";

import { useTaskStatus } from "./use-task-status";

function TaskMenu({ task }: { task: Task }): ReactNode {
  const can = useCan();
  const deletion = useDeleteTask(task.id);
  const runConfirmed = useConfirmedAction();

  async function deleteTask(): Promise<void> {
    const isDeleted = await runConfirmed({
      title: "Delete this task?",
      message: task.title,
      confirmLabel: "Delete",
      run: () => deletion.mutateAsync(),
      successMessage: "Task deleted",
    });
    if (isDeleted) goBack();
  }

  const editTask = (): void => router.push({ pathname: "/task-form", params: { id: task.id } });
  return (
    <RowMenu
      prominent
      label="Task actions"
      actions={[
        can("task", "update") && { label: "Edit", onPress: editTask },
        can("task", "delete") && { label: "Delete", destructive: true, onPress: deleteTask },
      ]}
    />
  );
}

function TaskTimeActions({ task }: { task: Task }): ReactNode {
  const timer = useRunningTimer();
  const { start } = useTimerControls();
  return (
    <>
      {timer?.work.taskId === task.id ? (
        <RowGroup>
          <RunningTimerRow timer={timer} />
        </RowGroup>
      ) : (
        <Button icon="play" label="Start timer" onPress={() => start(buildTaskWork(task))} />
      )}
      <Button
        variant="tinted"
        label="Log time"
        onPress={() => router.push({ pathname: "/time-form", params: { taskId: task.id } })}
      />
    </>
  );
}

function TaskDetails({ task }: { task: Task }): ReactNode {
  const can = useCan();
  const today = useToday();
  const statuses = useTaskStatusesQuery().data ?? [];
  const { canChange, pendingChange, changeStatus } = useTaskStatus(task);
  const { id: taskId, projectId, dueDate, loggedMinutes } = task;
  const openEntries = (): void =>
    router.push({ pathname: "/time-entries", params: { projectId, taskId, kind: "business" } });

  return (
    <>
      {dueDate && dueDate < today && !task.closed ? (
        <Banner tone="warning" icon="calendar" message={formatDueDate(dueDate, today)} />
      ) : null}
      {canChange && (
        <ChoiceChips
          options={statuses
            .filter(({ id, active }) => active || id === task.statusId)
            .map(({ id, name }) => ({ value: id, label: name }))}
          value={pendingChange?.statusId ?? task.statusId}
          onChange={(statusId) => changeStatus({ statusId })}
        />
      )}
      <RowGroup>
        {!canChange && <DetailRow label="Status" value={task.statusName} />}
        <DetailRow
          label="Project"
          value={task.projectName}
          onPress={can("project", "view") ? () => router.push(`/projects/${projectId}`) : undefined}
        />
        <DetailRow label="Assignee" value={task.assigneeName ?? "Nobody"} />
        <DetailRow label="Due" value={dueDate ? formatLongDate(dueDate) : "No due date"} />
        <DetailRow label="Billable" value={task.billable ? "Yes" : "No"} />
        <DetailRow
          label="Time logged"
          value={loggedMinutes > 0 ? formatDuration(loggedMinutes) : "None"}
          onPress={loggedMinutes > 0 ? openEntries : undefined}
        />
      </RowGroup>
      <AttributeRows entity="task" values={task.attributes} />
      {can("time", "add") && !task.projectArchived && <TaskTimeActions task={task} />}
    </>
  );
}

export function TaskScreen({ id }: { id: string }): ReactNode {
  const query = useTaskQuery(id);
  return (
    <Screen
      title={query.data?.title ?? "Task"}
      subtitle={query.data?.projectName}
      backLabel="Back"
      actions={query.data && <TaskMenu task={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>{(task) => <TaskDetails task={task} />}</QueryBoundary>
    </Screen>
  );
}
