import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button, EmptyState, QueryBoundary, RowGroup } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useProjectOptionsQuery } from "@/hooks/use-projects";
import { formatRelativeDate } from "@/libs/date-format";

import { TimeEntryRow } from "./time-entry-row";
import { useFilteredEntries } from "./use-filtered-entries";

const ROW_COUNT = 20;

/** A project's latest business time, for a screen that scrolls by itself. */
export function ProjectTimeList({ projectId }: { projectId: string }): ReactNode {
  const can = useCan();
  const project = useProjectOptionsQuery().data?.find(({ id }) => id === projectId);
  const filter = { projectId, kind: "business" } as const;
  const { query, entries, rejectedIds } = useFilteredEntries(filter);
  const logAction =
    can("time", "add") && project?.status === "active"
      ? {
          label: "Log time",
          onPress: () => router.push({ pathname: "/time-form", params: { projectId } }),
        }
      : undefined;

  if (entries.length === 0) {
    return (
      <QueryBoundary query={query}>
        {() => (
          <EmptyState
            icon="clock"
            title="No time yet"
            message="Time logged on this project appears here."
            action={logAction}
          />
        )}
      </QueryBoundary>
    );
  }

  return (
    <>
      <RowGroup>
        {entries.slice(0, ROW_COUNT).map((entry) => (
          <TimeEntryRow
            key={entry.id}
            showsState
            entry={entry}
            subtitle={`${entry.userName} · ${formatRelativeDate(entry.date)}`}
            isRejected={rejectedIds.has(entry.id)}
          />
        ))}
      </RowGroup>
      {logAction && <Button variant="tinted" icon="plus" {...logAction} />}
      <Button
        variant="plain"
        label="See all time"
        onPress={() => router.push({ pathname: "/time-entries", params: filter })}
      />
    </>
  );
}
