import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import type { TaskSummary } from "@/api/generated/types.gen";
import { Badge, useHasLargeText } from "@/components/ui";
import { useTaskStatusesQuery } from "@/hooks/use-task-statuses";
import { TOUCH_TARGET } from "@/theme";

import { useTaskStatus } from "./use-task-status";

/** The task's status as a badge, which opens a menu of statuses for a user who may change it. */
export function TaskStatusMenu({ task }: { task: TaskSummary }): ReactNode {
  const { Menu } = useAdapters();
  const hasLargeText = useHasLargeText();
  const statuses = (useTaskStatusesQuery().data ?? []).filter(({ active }) => active);
  const { canChange, changeStatus } = useTaskStatus(task);
  const isStarted =
    statuses.length > 0 && statuses.find(({ closed }) => !closed)?.id !== task.statusId;
  const openTone = isStarted ? "primary" : "neutral";
  const badge = (
    <View style={[styles.target, { maxWidth: hasLargeText ? 160 : 120 }]}>
      <Badge label={task.statusName} tone={task.closed ? "success" : openTone} />
    </View>
  );
  if (!canChange || statuses.length === 0) return badge;

  const items = statuses.map(({ id, name }) => ({
    title: name,
    isSelected: id === task.statusId,
    onSelect: () => changeStatus({ statusId: id }),
  }));
  return (
    <Menu label={`Status of ${task.title}, ${task.statusName}`} items={items}>
      {badge}
    </Menu>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 5,
  },
});
