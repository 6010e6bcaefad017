import type { ReactNode } from "react";

import { ProjectRecordList } from "@/components/projects/project-record-list";
import { useCan } from "@/hooks/use-current-user";
import { formatRelativeDate } from "@/libs/date-format";

import { TimeEntryRow } from "./time-entry-row";
import { useFilteredEntries } from "./use-filtered-entries";

export function ProjectTimeList({ projectId }: { projectId: string }): ReactNode {
  const can = useCan();
  const filter = { projectId, kind: "business" } as const;
  const { query, entries, rejectedIds } = useFilteredEntries(filter);
  return (
    <ProjectRecordList
      projectId={projectId}
      query={query}
      items={entries}
      renderItem={(entry) => (
        <TimeEntryRow
          key={entry.id}
          showsState
          entry={entry}
          subtitle={`${entry.userName} · ${formatRelativeDate(entry.date)}`}
          isRejected={rejectedIds.has(entry.id)}
        />
      )}
      empty={{
        icon: "clock",
        title: "No time yet",
        message: "Time logged on this project appears here.",
      }}
      addLink={
        can("time", "add") && {
          label: "Log time",
          href: { pathname: "/time-form", params: { projectId } },
        }
      }
      listLink={
        entries.length > 0 && {
          label: "See all time",
          href: { pathname: "/time-entries", params: filter },
        }
      }
    />
  );
}
