import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { ProjectStatus, ProjectType } from "@/api/generated/types.gen";
import { AttributeFilterChips } from "@/components/attributes/attribute-filter-chips";
import { SyncBanner } from "@/components/sync/sync-banner";
import {
  CardSkeleton,
  ChoiceChips,
  EmptyState,
  FilterChip,
  IconButton,
  ListScreen,
  NoResultsState,
  SearchField,
  useDebouncedValue,
  type Choice,
} from "@/components/ui";
import { useBranchOptions } from "@/hooks/use-branches";
import { useCan } from "@/hooks/use-current-user";
import { useBudgetsQuery, useProjectsQuery } from "@/hooks/use-projects";
import { toAttributeFilters, type AttributeValues } from "@/libs/attribute-values";

import { describeProject, PROJECT_TYPE_CHOICES } from "./project-labels";
import { ProjectCard } from "./project-card";

type Filters = {
  search: string;
  type: ProjectType | null;
  branchId: string | null;
  attributes: AttributeValues;
};

const NO_FILTERS: Filters = { search: "", type: null, branchId: null, attributes: {} };

const STATUS_CHOICES: Choice<ProjectStatus>[] = [
  { value: "active", label: "Active" },
  { value: "archived", label: "Archived" },
];

function openProjectForm(): void {
  router.push("/project-form");
}

function NoProjectsState({ status }: { status: ProjectStatus }): ReactNode {
  const can = useCan();
  if (status === "archived") {
    return (
      <EmptyState
        tone="neutral"
        icon="archive"
        title="No archived projects"
        message="Archive a finished project to keep its history and stop new entries."
      />
    );
  }
  return can("project", "add") ? (
    <EmptyState
      icon="briefcase"
      title="No projects yet"
      message="Projects hold your tasks, time and expenses, and keep them within budget."
      action={{ label: "New project", onPress: openProjectForm }}
    />
  ) : (
    <EmptyState
      icon="briefcase"
      title="No projects yet"
      message="Projects of your branches appear here once a manager creates them."
    />
  );
}

export function ProjectList(): ReactNode {
  const can = useCan();
  const branchOptions = useBranchOptions();
  const [status, setStatus] = useState<ProjectStatus>("active");
  const [filters, setFilters] = useState(NO_FILTERS);
  const { type, branchId } = filters;
  const search = useDebouncedValue(filters.search.trim());
  const attribute = toAttributeFilters(filters.attributes);
  const projectsQuery = useProjectsQuery({ status, search, type, branchId, attribute });
  const budgetsQuery = useBudgetsQuery(status);

  const isFiltered = Boolean(search || type || branchId || attribute.length);
  const changeFilters = (change: Partial<Filters>): void => setFilters({ ...filters, ...change });

  return (
    <ListScreen
      title="Projects"
      actions={
        <>
          {can("customer", "view") && (
            <IconButton
              variant="tinted"
              icon="users"
              label="Customers"
              onPress={() => router.push("/customers")}
            />
          )}
          {can("project", "add") && (
            <IconButton
              variant="tinted"
              icon="plus"
              label="Add project"
              onPress={openProjectForm}
            />
          )}
        </>
      }
      cards
      query={projectsQuery}
      items={projectsQuery.data ?? []}
      getKey={(project) => project.id}
      renderItem={(project) => (
        <ProjectCard
          projectId={project.id}
          name={project.name}
          icon={project.type === "internal" ? "home" : "briefcase"}
          description={describeProject(project)}
          budget={budgetsQuery.data?.find((budget) => budget.projectId === project.id)}
        />
      )}
      skeleton={[0, 1, 2].map((index) => (
        <CardSkeleton key={index} height={120} />
      ))}
      empty={
        isFiltered ? (
          <NoResultsState onClear={() => setFilters(NO_FILTERS)} />
        ) : (
          <NoProjectsState status={status} />
        )
      }
      onRefresh={() => Promise.all([projectsQuery.refetch(), budgetsQuery.refetch()])}
    >
      <SearchField
        placeholder="Search project or customer"
        value={filters.search}
        onChangeText={(text) => changeFilters({ search: text })}
      />
      <ChoiceChips options={STATUS_CHOICES} value={status} onChange={setStatus}>
        <FilterChip
          label="Type"
          options={PROJECT_TYPE_CHOICES}
          value={type}
          onChange={(value) => changeFilters({ type: value })}
        />
        {branchOptions.length > 1 && (
          <FilterChip
            label="Branch"
            options={branchOptions}
            value={branchId}
            onChange={(value) => changeFilters({ branchId: value })}
          />
        )}
        <AttributeFilterChips
          entity="project"
          values={filters.attributes}
          onChange={(attributes) => changeFilters({ attributes })}
        />
      </ChoiceChips>
      {projectsQuery.data && <SyncBanner />}
    </ListScreen>
  );
}
