import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TaskScreen } from "@/components/tasks/task-screen";

export default function TaskRoute(): ReactNode {
  return <TaskScreen {...useLocalSearchParams<{ id: string }>()} />;
}
