import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { Task, TaskOption, TaskStatusChange, TaskUpdate } from "@/api/generated/types.gen";
import {
  changeTaskStatus,
  createTask,
  deleteTask,
  getTask,
  listTaskOptions,
  listTasks,
  updateTask,
  type TaskFilter,
} from "@/api/tasks";
import { invalidateResources } from "@/sync/resources";

import { useApiClient } from "./use-api-client";
import { useCan } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

const TASK_META = { dependsOn: ["projects", "time"] } as const;

export function useTasksQuery(filter: TaskFilter): PagedQuery<Task> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["tasks", "list", filter],
    fetchPage: (cursor) => listTasks(api, { ...filter, cursor }),
    meta: TASK_META,
    keepsPreviousItems: true,
  });
}

export function useTaskQuery(id: string): UseQueryResult<Task> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["tasks", "detail", id],
    queryFn: () => getTask(api, id),
    meta: TASK_META,
  });
}

/** The open tasks of all projects. It never loads for a user who may not view tasks. */
export function useTaskOptionsQuery(): UseQueryResult<TaskOption[]> {
  const api = useApiClient();
  const can = useCan();
  return useQuery({
    queryKey: ["tasks", "options"],
    queryFn: () => listTaskOptions(api),
    enabled: can("task", "view"),
    meta: { dependsOn: ["projects"], isNeededOffline: true },
  });
}

/** Updates the task with `id`, or else creates one. Retrying a create makes no second task. */
export function useSaveTask(id: string | undefined): UseMutationResult<Task, Error, TaskUpdate> {
  const api = useApiClient();
  const { device } = useAdapters();
  const [newId] = useState(() => device.generateId());
  return useOnlineMutation({
    mutationFn: (task: TaskUpdate) =>
      id ? updateTask(api, id, task) : createTask(api, { ...task, id: newId }),
    invalidates: ["tasks"],
  });
}

type StatusChangeInput = { id: string; change: TaskStatusChange };

/** Stays pending until the lists show the change, so that a checked task does not flicker. */
export function useChangeTaskStatus(): UseMutationResult<Task, Error, StatusChangeInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: ({ id, change }: StatusChangeInput) => changeTaskStatus(api, id, change),
    onSuccess: () => invalidateResources(queryClient, ["tasks"]),
  });
}

export function useDeleteTask(id: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  return useOnlineMutation({ mutationFn: () => deleteTask(api, id), invalidates: ["tasks"] });
}
