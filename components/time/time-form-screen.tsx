import type { ReactNode } from "react";
import { z } from "zod";

import { FormSource } from "@/components/form";
import { EmptyState, NoPermissionSheet, Sheet } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useFavoritesQuery } from "@/hooks/use-favorites";
import { useHomeQuery } from "@/hooks/use-home";
import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { useRecentWork } from "@/hooks/use-recent-work";
import { useTaskQuery } from "@/hooks/use-tasks";
import { useTimeEntryQuery } from "@/hooks/use-time-entries";
import { isEditable } from "@/libs/entry-rules";
import { buildTaskWork, toWork } from "@/libs/time-entries";

import { TimeForm } from "./time-form";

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

function DuplicatedEntryForm({ id }: { id: string }): ReactNode {
  return (
    <FormSource title={NEW_TITLE} query={useTimeEntryQuery(id)}>
      {(entry) => <TimeForm initialValues={{ ...toWork(entry), minutes: entry.minutes }} />}
    </FormSource>
  );
}

function FavoriteEntryForm({ id }: { id: string }): ReactNode {
  return (
    <FormSource title={NEW_TITLE} query={useFavoritesQuery()}>
      {(favorites) => {
        const favorite = favorites.find((candidate) => candidate.id === id);
        return (
          <TimeForm initialValues={{ ...favorite?.time, projectName: favorite?.projectName }} />
        );
      }}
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
  const { id, duplicateId, favoriteId, taskId } = parameters;
  if (id) return <EditedEntryForm id={id} />;
  if (!can("time", "add")) {
    return <NoPermissionSheet title={NEW_TITLE} />;
  }
  if (duplicateId) return <DuplicatedEntryForm id={duplicateId} />;
  if (favoriteId) return <FavoriteEntryForm id={favoriteId} />;
  if (taskId) return <TaskEntryForm id={taskId} />;
  return <NewEntryForm {...parameters} />;
}
