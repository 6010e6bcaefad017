import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import type { Home, TimeEntry, TimeEntryDetail, Week } from "@/api/generated/types.gen";
import { getTimeEntry, getWeek, listTimeEntries, type TimeEntryFilter } from "@/api/time-entries";
import { compareNewestFirst } from "@/libs/entry-rules";
import { findNewestCopy, listCachedRecords, type CachedRecord } from "@/sync/cached-records";
import { applyQueuedDrafts } from "@/sync/queued-drafts";

import { useApiClient } from "./use-api-client";
import { useCurrentWeekStart } from "./use-clock";
import { useCan } from "./use-current-user";
import { useQueuedDrafts } from "./use-drafts";
import { HOME_QUERY_KEY, useHomeQuery } from "./use-home";
import { selectItems, usePagedQuery, type PagedQuery } from "./use-paged-query";

const WEEK_QUERY_KEY = ["time", "week"];
const LIST_QUERY_KEY = ["time", "entries"];
// Entries show the names of their project and task.
const NAME_RESOURCES = ["projects", "tasks"] as const;

export function useWeekQuery(weekStart: string): UseQueryResult<Week> {
  const api = useApiClient();
  const can = useCan();
  const isCurrentWeek = weekStart === useCurrentWeekStart();
  return useQuery({
    queryKey: [...WEEK_QUERY_KEY, weekStart],
    queryFn: () => getWeek(api, weekStart),
    enabled: can("time", "view"),
    meta: { dependsOn: NAME_RESOURCES, isNeededOffline: isCurrentWeek },
  });
}

export function useTimeEntriesQuery(filter: TimeEntryFilter): PagedQuery<TimeEntry> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...LIST_QUERY_KEY, filter],
    fetchPage: (cursor) => listTimeEntries(api, { ...filter, cursor }),
    meta: { dependsOn: NAME_RESOURCES },
    keepsPreviousItems: true,
  });
}

export interface MergedEntries {
  /** Newest first. Queued entries are included whatever their date and project. */
  entries: TimeEntry[];
  /** The entries whose latest write the server refused. */
  rejectedIds: ReadonlySet<string>;
}

/** Applies the queued writes to a query's entries. `dataUpdatedAt` is that query's. */
export function useMergedEntries(
  serverEntries: readonly TimeEntry[] | undefined,
  dataUpdatedAt: number,
): MergedEntries {
  const drafts = useQueuedDrafts("time", dataUpdatedAt);
  return useMemo(
    () => ({
      entries: applyQueuedDrafts(serverEntries ?? [], drafts).sort(compareNewestFirst),
      rejectedIds: new Set(
        drafts.filter(({ status }) => status === "rejected").map(({ id }) => id),
      ),
    }),
    [serverEntries, drafts],
  );
}

/** The user's entries of the current week, as Home has them, and their queued entries. */
export function useHomeEntries(): MergedEntries {
  const { data, dataUpdatedAt } = useHomeQuery();
  return useMergedEntries(data?.weekEntries, dataUpdatedAt);
}

function findCachedEntry(
  queryClient: QueryClient,
  id: string,
): CachedRecord<TimeEntry> | undefined {
  const cachedEntries = [
    ...listCachedRecords(queryClient, HOME_QUERY_KEY, (home: Home) => home.weekEntries),
    ...listCachedRecords(queryClient, WEEK_QUERY_KEY, (week: Week) => week.entries),
    ...listCachedRecords(queryClient, LIST_QUERY_KEY, selectItems<TimeEntry>),
  ];
  return findNewestCopy(cachedEntries, id);
}

type TimeEntryQuery = Pick<UseQueryResult, "error" | "isPaused" | "refetch"> & {
  data: (TimeEntry & Partial<TimeEntryDetail>) | undefined;
  rejectionCode: string | null;
};

/** Looks in the queue, on the server and in the cached lists, so that it also works offline. */
export function useTimeEntryQuery(id: string): TimeEntryQuery {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = ["time", "entry", id];
  const copy = findCachedEntry(queryClient, id);
  // A copy that was fetched after a write supersedes it: the entry may have been denied since.
  const dataUpdatedAt =
    queryClient.getQueryState(queryKey)?.dataUpdatedAt || copy?.dataUpdatedAt || 0;
  const draft = useQueuedDrafts("time", dataUpdatedAt).find((queued) => queued.id === id);
  const isUnsent = useQueuedDrafts("time", Infinity).some((queued) => queued.id === id);
  const { data, error, isPaused, refetch } = useQuery({
    queryKey,
    queryFn: () => getTimeEntry(api, id),
    enabled: !isUnsent,
    // A form reads its entry once, so it must not start from an earlier visit's copy.
    gcTime: 0,
    meta: { isTransient: true },
  });
  return {
    data: draft?.record ?? data ?? copy?.record,
    error,
    isPaused,
    refetch,
    rejectionCode: draft?.rejectionCode ?? null,
  };
}
