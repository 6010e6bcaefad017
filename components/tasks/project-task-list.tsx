import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { Button, EmptyState, IconTile, QueryBoundary, Row, RowGroup } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan } from "@/hooks/use-current-user";
import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { useTasksQuery } from "@/hooks/use-tasks";

import { TaskStatusMenu } from "./task-status-menu";
import { TaskSubtitle } from "./task-subtitle";

const ROW_COUNT = 20;

function ProjectTaskRow({ task, today }: { task: Task; today: string }): ReactNode {
  const { assigneeId, assigneeName } = task;
  return (
    <Row
      title={task.title}
      accessibilityLabel={`${task.title}, ${assigneeName ?? "unassigned"}`}
      subtitle={
        <TaskSubtitle
          task={task}
          today={today}
          after={task.billable ? "Billable" : "Non-billable"}
        />
      }
      leading={
        assigneeId && assigneeName ? (
          <PersonAvatar person={{ id: assigneeId, displayName: assigneeName, photoKey: null }} />
        ) : (
          <IconTile icon="user" accent="gray" />
        )
      }
      trailing={<TaskStatusMenu task={task} />}
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}

/** A project's next open tasks, for a screen that scrolls by itself. */
export function ProjectTaskList({ projectId }: { projectId: string }): ReactNode {
  const can = useCan();
  const today = useToday();
  const project = useProjectOptionsQuery().data?.find(({ id }) => id === projectId);
  const query = useTasksQuery({ projectId, closed: false, limit: ROW_COUNT });
  const addAction =
    can("task", "add") && project?.status === "active"
      ? {
          label: "New task",
          onPress: () => router.push({ pathname: "/task-form", params: { projectId } }),
        }
      : undefined;

  return (
    <QueryBoundary query={query}>
      {(tasks) => (
        <>
          <RowGroup>
            {tasks.map((task) => (
              <ProjectTaskRow key={task.id} task={task} today={today} />
            ))}
          </RowGroup>
          {tasks.length === 0 ? (
            <EmptyState
              icon="check-square"
              title="No open tasks"
              message="Tasks show who does what, and start a timer in one tap."
              action={addAction}
            />
          ) : (
            addAction && <Button variant="tinted" icon="plus" {...addAction} />
          )}
          <Button
            variant="plain"
            label="See all tasks"
            onPress={() => router.push({ pathname: "/tasks", params: { projectId } })}
          />
        </>
      )}
    </QueryBoundary>
  );
}
