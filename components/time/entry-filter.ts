import { z } from "zod";

import type { TimeEntry } from "@/api/generated/types.gen";
import { timeKindSchema } from "@/api/generated/zod.gen";
import { ignoreInvalid, listParametersSchema } from "@/libs/route-parameters";

const routeParametersSchema = listParametersSchema.extend({
  taskId: ignoreInvalid(z.uuid()),
  kind: ignoreInvalid(timeKindSchema),
});

export type EntryFilter = Partial<z.output<typeof routeParametersSchema>>;

export function parseEntryFilter(routeParameters: object): EntryFilter {
  return routeParametersSchema.parse(routeParameters);
}

const EQUALITY_KEYS = ["userId", "projectId", "taskId", "billable", "kind"] as const;

/** Applies the server's filter to a queued entry, except for the branch, which an entry lacks. */
export function matchesEntryFilter(entry: TimeEntry, filter: EntryFilter): boolean {
  const { state = [entry.state], startDate = entry.date, endDate = entry.date } = filter;
  const differs = EQUALITY_KEYS.some((key) => (filter[key] ?? entry[key]) !== entry[key]);
  return (
    !differs && state.includes(entry.state) && entry.date >= startDate && entry.date <= endDate
  );
}
