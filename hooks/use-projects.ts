import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import type {
  BudgetUsage,
  Project,
  ProjectCreate,
  ProjectInput,
  ProjectOption,
  ProjectRate,
  ProjectStatus,
  ProjectSummary,
} from "@/api/generated/types.gen";
import {
  createProject,
  deleteProject,
  getProject,
  getProjectSummary,
  listBudgets,
  listProjectOptions,
  listProjectRates,
  listProjects,
  setProjectRate,
  setProjectStatus,
  updateProject,
  type ProjectFilter,
} from "@/api/projects";
import { getAccent, type Accent } from "@/theme";

import { useApiClient } from "./use-api-client";
import { useCan } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

type ProjectPickerOption = { value: string; label: string; detail?: string; accent: Accent };
type RateChange = Pick<ProjectRate, "userId" | "hourlyRate">;

export function useProjectsQuery(filter: ProjectFilter): PagedQuery<Project> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["projects", "list", filter],
    fetchPage: (cursor) => listProjects(api, { ...filter, cursor }),
    meta: { dependsOn: ["customers", "people"], isTransient: Boolean(filter.search) },
    keepsPreviousItems: true,
  });
}

function getProjectQueryKey(id: string): string[] {
  return ["projects", "detail", id];
}

export function useProjectQuery(id: string): UseQueryResult<Project> {
  const api = useApiClient();
  return useQuery({
    queryKey: getProjectQueryKey(id),
    queryFn: () => getProject(api, id),
    meta: { dependsOn: ["customers", "people"] },
  });
}

export function useProjectSummaryQuery(id: string): UseQueryResult<ProjectSummary> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["projects", "summary", id],
    queryFn: () => getProjectSummary(api, id),
    meta: { dependsOn: ["expenses", "time", "tasks", "lookups"] },
  });
}

export function useBudgetsQuery(status: ProjectStatus): UseQueryResult<BudgetUsage[]> {
  const api = useApiClient();
  const can = useCan();
  return useQuery({
    queryKey: ["projects", "budgets", status],
    queryFn: () => listBudgets(api, status),
    enabled: can("project", "view"),
    meta: { dependsOn: ["expenses", "time"] },
  });
}

function sortByUsageCount(options: ProjectOption[]): ProjectOption[] {
  return [...options].sort((first, second) => second.usageCount - first.usageCount);
}

/** Every project of the user's branches, archived ones included, the most used first. */
export function useProjectOptionsQuery(): UseQueryResult<ProjectOption[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["projects", "options"],
    queryFn: () => listProjectOptions(api),
    select: sortByUsageCount,
    meta: { isNeededOffline: true },
  });
}

export function useProjectPickerOptions({ includeArchived = false } = {}): ProjectPickerOption[] {
  const { data: projects } = useProjectOptionsQuery();
  return useMemo(() => {
    const spansBranches = new Set(projects?.map((project) => project.branchId)).size > 1;
    const describeProject = (project: ProjectOption): string | undefined => {
      if (project.status === "archived") return "Archived";
      return spansBranches ? project.branchName : undefined;
    };
    return (projects ?? [])
      .filter((project) => includeArchived || project.status === "active")
      .map((project) => ({
        value: project.id,
        label: project.name,
        detail: describeProject(project),
        accent: getAccent(project.id),
      }));
  }, [projects, includeArchived]);
}

export function useProjectRatesQuery(projectId: string): UseQueryResult<ProjectRate[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["projects", "rates", projectId],
    queryFn: () => listProjectRates(api, projectId),
    meta: { dependsOn: ["people"], isTransient: true },
  });
}

export function useCreateProject(): UseMutationResult<Project, Error, ProjectCreate> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (values: ProjectCreate) => createProject(api, values),
    invalidates: ["projects"],
  });
}

/** Shows a saved project before the refetch arrives. */
function useCacheProject(): (project: Project) => void {
  const queryClient = useQueryClient();
  return (project) => void queryClient.setQueryData(getProjectQueryKey(project.id), project);
}

export function useUpdateProject(id: string): UseMutationResult<Project, Error, ProjectInput> {
  const api = useApiClient();
  const cacheProject = useCacheProject();
  return useOnlineMutation({
    mutationFn: (values: ProjectInput) => updateProject(api, id, values),
    onSuccess: cacheProject,
    invalidates: ["projects"],
  });
}

export function useSetProjectStatus(id: string): UseMutationResult<Project, Error, ProjectStatus> {
  const api = useApiClient();
  const cacheProject = useCacheProject();
  return useOnlineMutation({
    mutationFn: (status: ProjectStatus) => setProjectStatus(api, id, status),
    onSuccess: cacheProject,
    invalidates: ["projects"],
  });
}

export function useDeleteProject(id: string): UseMutationResult<void, Error, void> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: () => deleteProject(api, id),
    invalidates: ["projects", "tasks"],
  });
}

export function useSetProjectRate(projectId: string): UseMutationResult<void, Error, RateChange> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (change: RateChange) => setProjectRate(api, projectId, change),
    invalidates: ["projects"],
  });
}
