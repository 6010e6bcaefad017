import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import type { Removal, TaskStatus, TaskStatusUpdate } from "@/api/generated/types.gen";
import {
  createTaskStatus,
  listTaskStatuses,
  removeTaskStatus,
  reorderTaskStatuses,
  updateTaskStatus,
} from "@/api/task-statuses";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

/** In board order, inactive statuses included. */
export function useTaskStatusesQuery(): UseQueryResult<TaskStatus[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["lookups", "taskStatuses"],
    queryFn: () => listTaskStatuses(api),
    meta: { isNeededOffline: true },
  });
}

type TaskStatusChange = TaskStatusUpdate & { id?: string };

export function useSaveTaskStatus(): UseMutationResult<TaskStatus, Error, TaskStatusChange> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: ({ id, name, closed, active }: TaskStatusChange) =>
      id
        ? updateTaskStatus(api, id, { name, closed, active })
        : createTaskStatus(api, { name, closed }),
    invalidates: ["lookups", "tasks"],
  });
}

export function useReorderTaskStatuses(): UseMutationResult<void, Error, string[]> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (statusIds: string[]) => reorderTaskStatuses(api, statusIds),
    invalidates: ["lookups"],
  });
}

export function useRemoveTaskStatus(): UseMutationResult<Removal, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => removeTaskStatus(api, id),
    invalidates: ["lookups"],
  });
}
