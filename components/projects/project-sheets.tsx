import { useState, type ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { ProjectInput } from "@/api/generated/types.gen";
import { FormSource } from "@/components/form";
import { NoPermissionSheet, useOutcome } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useCreateProject, useProjectQuery, useUpdateProject } from "@/hooks/use-projects";

import { ProjectForm } from "./project-form";

export function NewProjectSheet(): ReactNode {
  const title = "New project";
  const can = useCan();
  const { device } = useAdapters();
  const [id] = useState(() => device.generateId());
  const creation = useCreateProject();
  const { showSuccess } = useOutcome();

  const saveProject = async (values: ProjectInput): Promise<void> => {
    await creation.mutateAsync({ ...values, id });
    showSuccess("Project created");
  };

  if (can("project", "add")) return <ProjectForm title={title} onSave={saveProject} />;
  return <NoPermissionSheet title={title} />;
}

export function EditProjectSheet({ projectId }: { projectId: string }): ReactNode {
  const title = "Edit project";
  const canEdit = useCan()("project", "update");
  const projectQuery = useProjectQuery(projectId);
  const update = useUpdateProject(projectId);
  const { showSuccess } = useOutcome();

  const saveProject = async (values: ProjectInput): Promise<void> => {
    await update.mutateAsync(values);
    showSuccess("Project saved");
  };

  if (!canEdit) return <NoPermissionSheet title={title} />;
  return (
    <FormSource title={title} query={projectQuery}>
      {(project) => <ProjectForm title={title} project={project} onSave={saveProject} />}
    </FormSource>
  );
}
