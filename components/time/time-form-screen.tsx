import type { ReactNode } from "react";
import { z } from "zod";

import { FormSource } from "@/components/form";
import { NoProjectSheet } from "@/components/projects/no-project-sheet";
import { EmptyState, NoPermissionSheet, Sheet } from "@/components/ui";
import { useActiveProjectIds } from "@/hooks/use-active-project-ids";
import { useCopyAttributeValues } from "@/hooks/use-copy-attribute-values";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useFavoritesQuery } from "@/hooks/use-favorites";
import { useHomeQuery } from "@/hooks/use-home";
import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { useRecentWork } from "@/hooks/use-recent-work";
import { useTaskQuery } from "@/hooks/use-tasks";
import { useTimeEntryQuery } from "@/hooks/use-time-entries";
import { isEditable } from "@/libs/entry-rules";
import { buildTaskWork, toWork } from "@/libs/time-entries";

import { TimeForm, type TimeFormDefaults } from "./time-form";

export type TimeFormParameters = Partial<
  Record<"id" | "duplicateId" | "favoriteId" | "taskId" | "projectId" | "date", string>
>;

const NEW_TITLE = "New time entry";

function EditedEntryForm({ id }: { id: string }): ReactNode {
  const query = useTimeEntryQuery(id);
  const userId = useCurrentUser().user.id;
  return (
    <FormSource title="Edit time" query={query}>
      {(entry) =>
        isEditable(entry) && entry.userId === userId ? (
          <TimeForm initialValues={entry} entry={entry} rejectionCode={query.rejectionCode} />
        ) : (
          <Sheet title="Edit time" cancelLabel="Close">
            <EmptyState
              tone="neutral"
              icon="lock"
              title="This entry is read-only"
              message="You can edit your own time until you submit it, or after you withdraw it."
            />
          </Sheet>
        )
      }
    </FormSource>
  );
}

/** Starts from a favorite or a duplicate, without the choices that are no longer available. */
function PresetEntryForm({ preset }: { preset: TimeFormDefaults }): ReactNode {
  const projectsQuery = useProjectOptionsQuery();
  const attributes = useCopyAttributeValues()(preset.attributes ?? {});
  return (
    <FormSource title={NEW_TITLE} query={projectsQuery}>
      {(projects) => {
        const isActive = projects.find(({ id }) => id === preset.projectId)?.status === "active";
        const target = isActive ? {} : { projectId: undefined, taskId: null };
        return <TimeForm initialValues={{ ...preset, ...target, attributes }} />;
      }}
    </FormSource>
  );
}

function DuplicatedEntryForm({ id }: { id: string }): ReactNode {
  return (
    <FormSource title={NEW_TITLE} query={useTimeEntryQuery(id)}>
      {(entry) => <PresetEntryForm preset={{ ...toWork(entry), minutes: entry.minutes }} />}
    </FormSource>
  );
}

function FavoriteEntryForm({ id }: { id: string }): ReactNode {
  return (
    <FormSource title={NEW_TITLE} query={useFavoritesQuery()}>
      {(favorites) => (
        <PresetEntryForm preset={favorites.find((favorite) => favorite.id === id)?.time ?? {}} />
      )}
    </FormSource>
  );
}

function TaskEntryForm({ id }: { id: string }): ReactNode {
  return (
    <FormSource title={NEW_TITLE} query={useTaskQuery(id)}>
      {(task) => <TimeForm initialValues={buildTaskWork(task)} />}
    </FormSource>
  );
}

/** Starts from the latest work, or from the most used project. */
function NewEntryForm({ projectId, date }: TimeFormParameters): ReactNode {
  const projectsQuery = useProjectOptionsQuery();
  const isRecentWorkLoading = useHomeQuery().isLoading;
  const recentWork = useRecentWork();
  const query = { ...projectsQuery, data: isRecentWorkLoading ? undefined : projectsQuery.data };
  return (
    <FormSource title={NEW_TITLE} query={query}>
      {(projects) => {
        const projectIds = projects
          .filter(({ id, status }) => status === "active" && (!projectId || id === projectId))
          .map(({ id }) => id);
        const work = recentWork.find((candidate) => projectIds.includes(candidate.projectId));
        const validDate = z.iso.date().safeParse(date).data;
        return <TimeForm initialValues={{ projectId: projectIds[0], ...work, date: validDate }} />;
      }}
    </FormSource>
  );
}

export function TimeFormScreen(parameters: TimeFormParameters): ReactNode {
  const can = useCan();
  const activeProjectIds = useActiveProjectIds();
  const { id, duplicateId, favoriteId, taskId } = parameters;
  if (id) return <EditedEntryForm id={id} />;
  if (!can("time", "add")) return <NoPermissionSheet title={NEW_TITLE} />;
  if (activeProjectIds?.length === 0) return <NoProjectSheet title={NEW_TITLE} />;
  if (duplicateId) return <DuplicatedEntryForm id={duplicateId} />;
  if (favoriteId) return <FavoriteEntryForm id={favoriteId} />;
  if (taskId) return <TaskEntryForm id={taskId} />;
  return <NewEntryForm {...parameters} />;
}
