import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TaskListScreen } from "@/components/tasks/task-list-screen";

export default function TasksRoute(): ReactNode {
  return <TaskListScreen {...useLocalSearchParams<{ projectId?: string }>()} />;
}
