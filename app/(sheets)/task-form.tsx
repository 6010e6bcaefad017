import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TaskFormScreen, type TaskFormParameters } from "@/components/tasks/task-form-screen";

export default function TaskFormRoute(): ReactNode {
  return <TaskFormScreen {...useLocalSearchParams<TaskFormParameters>()} />;
}
