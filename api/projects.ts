import { noContentSchema, REPEATABLE, type ApiClient } from "./client";
import type {
  BudgetUsage,
  ListProjectsData,
  Project,
  ProjectCreate,
  ProjectInput,
  ProjectOption,
  ProjectPage,
  ProjectRate,
  ProjectStatus,
  ProjectSummary,
} from "./generated/types.gen";
import {
  budgetUsageListSchema,
  projectOptionPageSchema,
  projectPageSchema,
  projectRateListSchema,
  projectSchema,
  projectSummarySchema,
} from "./generated/zod.gen";
import { getAllItems } from "./pages";

export type ProjectFilter = NonNullable<ListProjectsData["query"]>;

export function listProjects(api: ApiClient, filter: ProjectFilter): Promise<ProjectPage> {
  return api.get("/projects", projectPageSchema, filter);
}

export function listProjectOptions(api: ApiClient): Promise<ProjectOption[]> {
  return getAllItems(api, "/projects/options", projectOptionPageSchema);
}

export function getProject(api: ApiClient, id: string): Promise<Project> {
  return api.get(`/projects/${id}`, projectSchema);
}

export function getProjectSummary(api: ApiClient, id: string): Promise<ProjectSummary> {
  return api.get(`/projects/${id}/summary`, projectSummarySchema);
}

export async function listBudgets(api: ApiClient, status: ProjectStatus): Promise<BudgetUsage[]> {
  return (await api.get("/budgets", budgetUsageListSchema, { status })).items;
}

export function createProject(api: ApiClient, values: ProjectCreate): Promise<Project> {
  return api.post("/projects", projectSchema, values, REPEATABLE);
}

export function updateProject(api: ApiClient, id: string, values: ProjectInput): Promise<Project> {
  return api.put(`/projects/${id}`, projectSchema, values);
}

export function setProjectStatus(
  api: ApiClient,
  id: string,
  status: ProjectStatus,
): Promise<Project> {
  const action = status === "archived" ? "archive" : "restore";
  return api.post(`/projects/${id}/${action}`, projectSchema, undefined, REPEATABLE);
}

export function deleteProject(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/projects/${id}`);
}

export async function listProjectRates(api: ApiClient, projectId: string): Promise<ProjectRate[]> {
  return (await api.get(`/projects/${projectId}/rates`, projectRateListSchema)).items;
}

/** A null `hourlyRate` removes the override. */
export function setProjectRate(
  api: ApiClient,
  projectId: string,
  { userId, hourlyRate }: Pick<ProjectRate, "userId" | "hourlyRate">,
): Promise<void> {
  const url = `/projects/${projectId}/rates/${userId}`;
  return hourlyRate === null ? api.delete(url) : api.put(url, noContentSchema, { hourlyRate });
}
