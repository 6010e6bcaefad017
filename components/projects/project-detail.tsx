import { useQueryClient } from "@tanstack/react-query";
import { router, useSegments } from "expo-router";
import type { ReactNode } from "react";

import type { Project } from "@/api/generated/types.gen";
import { AttributeRows } from "@/components/attributes/attribute-rows";
import { ProjectDeliveries } from "@/components/reports/project-deliveries";
import { Banner, Button, CardSkeleton, QueryBoundary, Screen } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useProjectQuery, useProjectSummaryQuery } from "@/hooks/use-projects";
import { invalidateResources } from "@/sync/resources";

import { describeProject } from "./project-labels";
import { ProjectFigures } from "./project-figures";
import { ProjectMenu } from "./project-menu";
import { ProjectTabs } from "./project-tabs";

const FIGURES_SKELETON = <CardSkeleton height={260} />;

function ProjectSections({ project }: { project: Project }): ReactNode {
  const can = useCan();
  const openReport = (): void =>
    router.push({ pathname: "/reports", params: { projectId: project.id } });
  return (
    <>
      <ProjectTabs project={project} />
      <AttributeRows entity="project" values={project.attributes} />
      {can("report", "view") && (
        <Button variant="tinted" icon="file-text" label="Run report" onPress={openReport} />
      )}
      <ProjectDeliveries project={project} />
    </>
  );
}

export function ProjectDetail({ projectId }: { projectId: string }): ReactNode {
  const queryClient = useQueryClient();
  const projectQuery = useProjectQuery(projectId);
  const summaryQuery = useProjectSummaryQuery(projectId);
  const segments: string[] = useSegments();
  const project = projectQuery.data;

  return (
    <Screen
      backLabel={segments.includes("(projects)") ? "Projects" : "Back"}
      title={project?.name ?? "Project"}
      subtitle={project && describeProject(project)}
      actions={
        project && (
          <ProjectMenu project={project} isDeletable={summaryQuery.data?.hasEntries === false} />
        )
      }
      onRefresh={() =>
        invalidateResources(queryClient, ["projects", "tasks", "time", "expenses", "deliveries"])
      }
    >
      <QueryBoundary query={projectQuery} skeleton={FIGURES_SKELETON}>
        {(loadedProject) => (
          <>
            {loadedProject.status === "archived" && (
              <Banner icon="archive" message="This project is archived and takes no new entries." />
            )}
            <QueryBoundary query={summaryQuery} skeleton={FIGURES_SKELETON}>
              {(summary) => <ProjectFigures summary={summary} />}
            </QueryBoundary>
            <ProjectSections project={loadedProject} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
