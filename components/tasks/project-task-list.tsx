import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Task } from "@/api/generated/types.gen";
import { PersonAvatar } from "@/components/people/person-avatar";
import { PROJECT_ROW_COUNT, ProjectRecordList } from "@/components/projects/project-record-list";
import { IconTile, Row } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan } from "@/hooks/use-current-user";
import { useTasksQuery } from "@/hooks/use-tasks";

import { TaskStatusMenu } from "./task-status-menu";
import { TaskSubtitle } from "./task-subtitle";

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

export function ProjectTaskList({ projectId }: { projectId: string }): ReactNode {
  const can = useCan();
  const today = useToday();
  const params = { projectId };
  const query = useTasksQuery({ projectId, closed: false, limit: PROJECT_ROW_COUNT });
  return (
    <ProjectRecordList
      projectId={projectId}
      query={query}
      items={query.data ?? []}
      renderItem={(task) => <ProjectTaskRow key={task.id} task={task} today={today} />}
      empty={{
        icon: "check-square",
        title: "No open tasks",
        message: "Tasks show who does what, and start a timer in one tap.",
      }}
      addLink={
        can("task", "add") && { label: "New task", href: { pathname: "/task-form", params } }
      }
      // Finished tasks are only in the full list, so it is offered when this one is empty too.
      listLink={{ label: "See all tasks", href: { pathname: "/tasks", params } }}
    />
  );
}
