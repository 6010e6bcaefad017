import { noContentSchema, REPEATABLE, type ApiClient } from "./client";
import type {
  Removal,
  TaskStatus,
  TaskStatusCreate,
  TaskStatusUpdate,
} from "./generated/types.gen";
import { removalSchema, taskStatusPageSchema, taskStatusSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listTaskStatuses(api: ApiClient): Promise<TaskStatus[]> {
  return getAllItems(api, "/task-statuses", taskStatusPageSchema);
}

export function createTaskStatus(api: ApiClient, input: TaskStatusCreate): Promise<TaskStatus> {
  return api.post("/task-statuses", taskStatusSchema, input);
}

export function updateTaskStatus(
  api: ApiClient,
  id: string,
  input: TaskStatusUpdate,
): Promise<TaskStatus> {
  return api.put(`/task-statuses/${id}`, taskStatusSchema, input);
}

export function reorderTaskStatuses(api: ApiClient, statusIds: string[]): Promise<void> {
  return api.post("/task-statuses/reorder", noContentSchema, { statusIds }, REPEATABLE);
}

export function removeTaskStatus(api: ApiClient, id: string): Promise<Removal> {
  return api.delete(`/task-statuses/${id}`, removalSchema);
}
