import { useState, type ReactNode } from "react";

import { AttributeFilterChips } from "@/components/attributes/attribute-filter-chips";
import { DateRangeChips, useRangeSelection } from "@/components/date-range/date-range-chips";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import { ChipRow, EmptyState, ListScreen, NoResultsState } from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCanViewTeamEntries, useCurrentUser } from "@/hooks/use-current-user";
import type { AttributeValues } from "@/libs/attribute-values";

import { formatDayTitle } from "./day-title";
import type { EntryFilter } from "./entry-filter";
import { EntryFilterChips } from "./entry-filter-chips";
import { TimeEntryRow } from "./time-entry-row";
import { useFilteredEntries } from "./use-filtered-entries";

export function EntryListScreen({ initialFilter }: { initialFilter: EntryFilter }): ReactNode {
  const today = useToday();
  const currentUserId = useCurrentUser().user.id;
  const canViewTeamTime = useCanViewTeamEntries()("time");
  const { start } = useTimerControls();
  const { startDate, endDate, ...initialChoices } = initialFilter;
  const [choices, setChoices] = useState<EntryFilter>(initialChoices);
  const [attributes, setAttributes] = useState<AttributeValues>({});
  const dates = useRangeSelection(
    endDate ? { startDate: startDate ?? "1970-01-01", endDate } : "allTime",
  );
  const { query, entries, rejectedIds } = useFilteredEntries(
    { ...choices, ...(dates.selection !== "allTime" && dates.range) },
    attributes,
  );

  const isOwnList = !canViewTeamTime || choices.userId === currentUserId;
  const chosenValues = [...Object.values(choices), ...Object.values(attributes)];
  const isFiltered =
    dates.selection !== "allTime" ||
    chosenValues.some((value) => value !== undefined && value !== currentUserId);

  function clearFilters(): void {
    setChoices({});
    setAttributes({});
    dates.setSelection("allTime");
  }

  return (
    <ListScreen
      title="Time entries"
      backLabel="Back"
      query={query}
      items={entries}
      getKey={(entry) => entry.id}
      getSection={({ date }) => ({ title: formatDayTitle(date, today) })}
      renderItem={(entry) => (
        <TimeEntryRow
          showsState
          entry={entry}
          subtitle={isOwnList ? undefined : `${entry.userName} · ${entry.projectName}`}
          isRejected={rejectedIds.has(entry.id)}
          onStartTimer={isOwnList ? start : undefined}
        />
      )}
      empty={
        isFiltered ? (
          <NoResultsState onClear={clearFilters} />
        ) : (
          <EmptyState icon="clock" title="No time yet" message="Logged time appears here." />
        )
      }
    >
      <DateRangeChips allowsAllTime selection={dates.selection} onChange={dates.setSelection} />
      <ChipRow>
        <EntryFilterChips filter={choices} onChange={setChoices} />
        <AttributeFilterChips entity="time" values={attributes} onChange={setAttributes} />
      </ChipRow>
    </ListScreen>
  );
}
