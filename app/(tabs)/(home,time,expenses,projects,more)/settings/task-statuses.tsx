import type { ReactNode } from "react";

import { TaskStatusList } from "@/components/lookups/task-status-list";

export default function TaskStatusesScreen(): ReactNode {
  return <TaskStatusList />;
}
