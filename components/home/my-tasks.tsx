import { router } from "expo-router";
import type { ReactNode } from "react";

import type { TaskSummary } from "@/api/generated/types.gen";
import { TaskRow } from "@/components/tasks/task-row";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import { IconTile, Row, RowGroup, SectionHeader } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";

export function MyTasks({ tasks }: { tasks: TaskSummary[] }): ReactNode {
  const today = useToday();
  const timerControls = useTimerControls();
  const canAdd = useCan()("task", "add");
  const assigneeId = useCurrentUser().user.id;
  const addTask = (): void => router.push({ pathname: "/task-form", params: { assigneeId } });
  return (
    <>
      <SectionHeader
        title="My tasks"
        action={{ label: "See all", onPress: () => router.push("/tasks") }}
      />
      <RowGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} today={today} timerControls={timerControls} />
        ))}
        {tasks.length === 0 && (
          <Row
            title="No open tasks"
            subtitle={canAdd ? "Add one to plan your work" : "Tasks assigned to you appear here"}
            leading={<IconTile icon="check" accent="teal" />}
            chevron={canAdd}
            onPress={canAdd ? addTask : undefined}
          />
        )}
      </RowGroup>
    </>
  );
}
