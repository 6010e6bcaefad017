import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { TaskSummary } from "@/api/generated/types.gen";
import { TimerButton } from "@/components/timer/timer-button";
import type { TimerControls } from "@/components/timer/use-timer-controls";
import { CheckMark, Row, Touchable } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useRunningTimer } from "@/hooks/use-timer";
import { buildTaskWork } from "@/libs/time-entries";
import { TOUCH_TARGET } from "@/theme";

import { TaskSubtitle } from "./task-subtitle";
import { useTaskStatus } from "./use-task-status";

type TaskRowProps = {
  task: TaskSummary;
  today: string;
  timerControls: TimerControls;
  /** A second line of the subtitle. */
  detail?: string;
};

/** One tap finishes the task, and one tap starts its timer. */
export function TaskRow({ task, today, timerControls, detail }: TaskRowProps): ReactNode {
  const can = useCan();
  const { canChange, pendingChange, changeStatus } = useTaskStatus(task);
  const isRunning = useRunningTimer()?.work.taskId === task.id;
  const isClosed = pendingChange?.closed ?? task.closed;
  const canStart = can("time", "add") && !task.closed && !task.projectArchived;

  return (
    <Row
      title={task.title}
      subtitle={
        <>
          <TaskSubtitle task={task} today={today} before={task.projectName} />
          {detail ? `\n${detail}` : null}
        </>
      }
      // The due date follows the project, so a long project name must not cut it off.
      subtitleLineLimit={0}
      leadingControl={
        <Touchable
          role="checkbox"
          aria-label={`Done, ${task.title}`}
          aria-checked={isClosed}
          disabled={!canChange}
          onPress={() => changeStatus({ closed: !isClosed })}
          style={styles.checkbox}
        >
          <CheckMark checked={isClosed} />
        </Touchable>
      }
      trailing={
        (canStart || isRunning) && (
          <TimerButton
            isRunning={isRunning}
            title={task.title}
            onPress={
              isRunning ? timerControls.stop : () => timerControls.start(buildTaskWork(task))
            }
          />
        )
      }
      onPress={() => router.push(`/tasks/${task.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
});
