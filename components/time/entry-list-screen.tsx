import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { AttributeFilterChips } from "@/components/attributes/attribute-filter-chips";
import { DateRangeChips } from "@/components/date-range/date-range-chips";
import { useRangeSelection } from "@/components/date-range/use-range-selection";
import { SyncBanner } from "@/components/sync/sync-banner";
import { useTimerControls } from "@/components/timer/use-timer-controls";
import {
  ChipRow,
  EmptyState,
  ListScreen,
  NoResultsState,
  useStableCallback,
} from "@/components/ui";
import { useToday } from "@/hooks/use-clock";
import { useCan, useCanViewTeamEntries, useCurrentUser } from "@/hooks/use-current-user";
import type { AttributeValues } from "@/libs/attribute-values";

import { formatDayTitle } from "./day-title";
import type { EntryFilter } from "./entry-filter";
import { EntryFilterChips } from "./entry-filter-chips";
import { TimeEntryRow } from "./time-entry-row";
import { useFilteredEntries } from "./use-filtered-entries";

const ADD_ACTION = { label: "Log time", onPress: () => router.push("/time-form") };

export function EntryListScreen({ initialFilter }: { initialFilter: EntryFilter }): ReactNode {
  const today = useToday();
  const currentUserId = useCurrentUser().user.id;
  const canViewTeamTime = useCanViewTeamEntries()("time");
  const canAdd = useCan()("time", "add");
  const startTimer = useStableCallback(useTimerControls().start);
  const { startDate, endDate, ...undatedFilter } = initialFilter;
  const [filter, setFilter] = useState<EntryFilter>(undatedFilter);
  const [attributes, setAttributes] = useState<AttributeValues>({});
  const dates = useRangeSelection(startDate && endDate ? { startDate, endDate } : "allTime");
  const { query, entries, rejectedIds } = useFilteredEntries(
    { ...filter, ...(dates.selection !== "allTime" && dates.range) },
    attributes,
  );

  const isOwnList = !canViewTeamTime || filter.userId === currentUserId;
  // The list opens on the user's own time, so that person alone does not count as a filter.
  const otherUserId = isOwnList ? undefined : filter.userId;
  const filterValues = Object.values({ ...filter, ...attributes, userId: otherUserId });
  const isFiltered =
    dates.selection !== "allTime" || filterValues.some((value) => value !== undefined);

  function clearFilters(): void {
    setFilter({ userId: isOwnList ? filter.userId : undefined });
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
          onStartTimer={isOwnList ? startTimer : undefined}
        />
      )}
      empty={
        isFiltered ? (
          <NoResultsState onClear={clearFilters} />
        ) : (
          <EmptyState
            icon="clock"
            title="No time yet"
            message="Logged time appears here."
            action={canAdd ? ADD_ACTION : undefined}
          />
        )
      }
    >
      <DateRangeChips allowsAllTime selection={dates.selection} onChange={dates.setSelection} />
      <ChipRow>
        <EntryFilterChips filter={filter} onChange={setFilter} />
        <AttributeFilterChips entity="time" values={attributes} onChange={setAttributes} />
      </ChipRow>
      <SyncBanner />
    </ListScreen>
  );
}
