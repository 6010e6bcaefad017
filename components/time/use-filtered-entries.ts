import type { TimeEntry } from "@/api/generated/types.gen";
import type { PagedQuery } from "@/hooks/use-paged-query";
import {
  useMergedEntries,
  useTimeEntriesQuery,
  type MergedEntries,
} from "@/hooks/use-time-entries";
import { toAttributeFilters, type AttributeValues } from "@/libs/attribute-values";

import { matchesEntryFilter, type EntryFilter } from "./entry-filter";

/** The loaded pages of a filtered list, with the queued writes that belong among them. */
export function useFilteredEntries(
  filter: EntryFilter,
  attributes: AttributeValues = {},
): MergedEntries & { query: PagedQuery<TimeEntry> } {
  const attribute = toAttributeFilters(attributes);
  const query = useTimeEntriesQuery({ ...filter, attribute });
  const { entries, rejectedIds } = useMergedEntries(query.data, query.dataUpdatedAt);
  const serverEntries = new Set(query.data);
  const serverIds = new Set(query.data?.map(({ id }) => id));
  // Only the server can match a new entry against these two filters.
  const acceptsNewEntries = !filter.branchId && attribute.length === 0;

  const isListed = (entry: TimeEntry): boolean =>
    serverEntries.has(entry) ||
    (matchesEntryFilter(entry, filter) && (acceptsNewEntries || serverIds.has(entry.id)));

  return { query, entries: entries.filter(isListed), rejectedIds };
}
