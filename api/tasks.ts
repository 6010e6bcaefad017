import { REPEATABLE, type ApiClient } from "./client";
import type {
  ListTasksData,
  Task,
  TaskCreate,
  TaskOption,
  TaskPage,
  TaskStatusChange,
  TaskUpdate,
} from "./generated/types.gen";
import { taskOptionListSchema, taskPageSchema, taskSchema } from "./generated/zod.gen";

export type TaskFilter = NonNullable<ListTasksData["query"]>;

export function listTasks(api: ApiClient, filter: TaskFilter): Promise<TaskPage> {
  return api.get("/tasks", taskPageSchema, filter);
}

export async function listTaskOptions(api: ApiClient): Promise<TaskOption[]> {
  return (await api.get("/tasks/options", taskOptionListSchema)).items;
}

export function getTask(api: ApiClient, id: string): Promise<Task> {
  return api.get(`/tasks/${id}`, taskSchema);
}

export function createTask(api: ApiClient, task: TaskCreate & { id: string }): Promise<Task> {
  return api.post("/tasks", taskSchema, task, REPEATABLE);
}

export function updateTask(api: ApiClient, id: string, task: TaskUpdate): Promise<Task> {
  return api.put(`/tasks/${id}`, taskSchema, task);
}

export function changeTaskStatus(
  api: ApiClient,
  id: string,
  change: TaskStatusChange,
): Promise<Task> {
  return api.put(`/tasks/${id}/status`, taskSchema, change);
}

export function deleteTask(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/tasks/${id}`);
}
