import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Project } from "@/api/generated/types.gen";
import { goBack, RowMenu, useConfirmedAction, useOutcome } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useDeleteProject, useSetProjectStatus } from "@/hooks/use-projects";

type ProjectMenuProps = { project: Project; isDeletable: boolean };

export function ProjectMenu({ project, isDeletable }: ProjectMenuProps): ReactNode {
  const can = useCan();
  const runConfirmed = useConfirmedAction();
  const { showSuccess, showError } = useOutcome();
  const statusChange = useSetProjectStatus(project.id);
  const deletion = useDeleteProject(project.id);
  const params = { projectId: project.id };
  const canEdit = can("project", "update");

  const archiveProject = (): Promise<boolean> =>
    runConfirmed({
      title: `Archive ${project.name}?`,
      message: "It takes no new entries. Its history stays, and you can restore it at any time.",
      confirmLabel: "Archive",
      destructive: false,
      run: () => statusChange.mutateAsync("archived"),
      successMessage: "Project archived",
    });

  const restoreProject = (): void =>
    statusChange.mutate("active", {
      onSuccess: () => showSuccess("Project restored"),
      onError: showError,
    });

  const deleteProject = async (): Promise<void> => {
    const isDeleted = await runConfirmed({
      title: `Delete ${project.name}?`,
      message: "Its tasks are deleted with it. This can't be undone.",
      confirmLabel: "Delete",
      run: () => deletion.mutateAsync(),
      successMessage: "Project deleted",
    });
    if (isDeleted) goBack();
  };

  return (
    <RowMenu
      prominent
      label="Project actions"
      actions={[
        canEdit && {
          label: "Edit",
          onPress: () => router.push({ pathname: "/project-form", params: { id: project.id } }),
        },
        can("report", "view") && {
          label: "Run report",
          onPress: () => router.push({ pathname: "/reports", params }),
        },
        can("report", "view") && {
          label: "Hourly rates",
          onPress: () => router.push({ pathname: "/project-rates", params }),
        },
        canEdit &&
          (project.status === "active"
            ? { label: "Archive", onPress: archiveProject }
            : { label: "Restore", onPress: restoreProject }),
        can("project", "delete") &&
          isDeletable && { label: "Delete", destructive: true, onPress: deleteProject },
      ]}
    />
  );
}
